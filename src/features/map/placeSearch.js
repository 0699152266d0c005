import { normalizeText, splitQueryWords } from '../../utils/normalizeText';
import { getCategoryName, getPlaceCategory } from './placeCategories';

/**
 * Returns a searchable `{place, distanceMeters}` for each place: nearest first if `getDistance` is
 * given, otherwise in the order of `places`.
 */
export function createPlaceEntries(t, places, getDistance) {
  const keywordsByCategory = new Map();

  function getKeywords(place) {
    const category = getPlaceCategory(place);
    if (!keywordsByCategory.has(category)) {
      const label = t(`map.categories.${category}`);
      const synonyms = t(`map.categoryKeywords.${category}`);
      keywordsByCategory.set(
        category,
        normalizeText(`${label} ${getCategoryName(t, place)} ${synonyms}`),
      );
    }
    return keywordsByCategory.get(category);
  }

  const entries = places.map(place => ({
    place,
    distanceMeters: getDistance ? getDistance(place) : null,
    titleText: `${normalizeText(place.name)} ${getKeywords(place)}`,
    descriptionText: normalizeText(place.description ?? ''),
  }));
  return getDistance ? entries.sort((a, b) => a.distanceMeters - b.distanceMeters) : entries;
}

/** Finds the entries with every word of `query`. Those that need their description come last. */
export function searchPlaceEntries(entries, query) {
  const words = splitQueryWords(query);
  const titleMatches = [];
  const descriptionMatches = [];

  for (const entry of entries) {
    const missingWords = words.filter(word => !entry.titleText.includes(word));
    if (missingWords.length === 0) {
      titleMatches.push(entry);
    } else if (missingWords.every(word => entry.descriptionText.includes(word))) {
      descriptionMatches.push(entry);
    }
  }
  return [...titleMatches, ...descriptionMatches];
}
