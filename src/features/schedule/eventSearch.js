import { createSelector } from '@reduxjs/toolkit';
import { normalizeText, splitQueryWords } from '../../utils/normalizeText';
import { selectContent } from '../content/contentSlice';

export function createSearchIndex({ events, stages }) {
  const stageNamesById = new Map(stages.map(stage => [stage.id, normalizeText(stage.name)]));

  return events.map(event => {
    const title = normalizeText(event.title);
    const titleAndStage = `${title}\n${stageNamesById.get(event.stageId)}`;
    return {
      event,
      title,
      titleAndStage,
      text: `${titleAndStage}\n${normalizeText(event.description)}`,
    };
  });
}

export const selectSearchIndex = createSelector([selectContent], createSearchIndex);

/**
 * Returns the events that contain every word of `query`: title matches first, then stage matches,
 * then description matches, each group by start.
 */
export function searchEvents(searchIndex, query) {
  const words = splitQueryWords(query);
  if (words.length === 0) {
    return [];
  }

  const containsAllWords = text => words.every(word => text.includes(word));
  const titleMatches = [];
  const stageMatches = [];
  const descriptionMatches = [];
  for (const { event, title, titleAndStage, text } of searchIndex) {
    if (!containsAllWords(text)) {
      continue;
    }
    if (containsAllWords(title)) {
      titleMatches.push(event);
    } else if (containsAllWords(titleAndStage)) {
      stageMatches.push(event);
    } else {
      descriptionMatches.push(event);
    }
  }
  return titleMatches.concat(stageMatches, descriptionMatches);
}
