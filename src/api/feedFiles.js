export const MANIFEST_FILE_NAME = 'manifest.json';

export const DOCUMENT_KINDS = [
  'festival',
  'events',
  'stages',
  'places',
  'sitemap',
  'stations',
  'prizes',
  'info',
];

/** Returns the kind of a JSON file (its base name up to the first dot), or null if unknown. */
export function getDocumentKind(fileName) {
  const [kind] = fileName.split('/').pop().split('.');
  return fileName.endsWith('.json') && DOCUMENT_KINDS.includes(kind) ? kind : null;
}

export function parseJsonFile(fileName, text) {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new Error(`File "${fileName}" is not valid JSON: ${error.message}`);
  }
}

/**
 * Merges parsed files (`{name, value}`) into one feed: array kinds are concatenated, and
 * `festival` and `sitemap` are an object or null.
 */
export function mergeDocuments(documents) {
  const getValues = kind =>
    documents.filter(({ name }) => getDocumentKind(name) === kind).map(({ value }) => value);
  const concatenateValues = kind => [].concat(...getValues(kind));

  return {
    festival: getValues('festival')[0] ?? null,
    sitemap: getValues('sitemap')[0] ?? null,
    events: concatenateValues('events'),
    stages: concatenateValues('stages'),
    places: concatenateValues('places'),
    stations: concatenateValues('stations'),
    prizes: concatenateValues('prizes'),
    info: concatenateValues('info'),
  };
}
