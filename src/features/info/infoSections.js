import { createSelector } from '@reduxjs/toolkit';
import { selectContent } from '../content/contentSlice';

const SECTION_ICONS = new Map([
  ['entry', 'ticket'],
  ['rules', 'script-text'],
  ['faq', 'help-circle'],
]);

export function getSectionIcon(section) {
  return SECTION_ICONS.get(section.kind) ?? 'information';
}

const selectInfoSections = state => selectContent(state).infoSections;

/** The sections that open as their own screen, in the feed's order. */
export const selectArticleSections = createSelector([selectInfoSections], sections =>
  sections.filter(section => section.kind !== 'contacts'),
);

export const selectContactSections = createSelector([selectInfoSections], sections =>
  sections.filter(
    ({ kind, body, contacts }) => kind === 'contacts' && (body || contacts?.length > 0),
  ),
);

export const selectInfoSection = (state, sectionId) =>
  selectInfoSections(state).find(section => section.id === sectionId);
