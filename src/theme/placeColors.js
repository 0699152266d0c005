/** Pin fills by place category. Each keeps a contrast of 4.5:1 with the white icon on it. */
export const PLACE_COLORS = {
  stage: '#6D28D9',
  food: '#C2410C',
  info: '#1565C0',
  medical: '#C62828',
  toilet: '#0F766E',
  entry: '#15703A',
  station: '#8A6D00',
  prizeDesk: '#BE185D',
  other: '#5F6368',
};

/** The same hues, light enough for an icon on a dark card. */
export const PLACE_COLORS_ON_DARK = {
  stage: '#B69CFF',
  food: '#FB923C',
  info: '#64B5F6',
  medical: '#FF6B60',
  toilet: '#2DD4BF',
  entry: '#2ED573',
  station: '#FFCC00',
  prizeDesk: '#F472B6',
  other: '#A0AAB5',
};

/** Colors drawn on the site plan, which is the same picture in both themes. */
export const MAP_COLORS = {
  ground: '#DCEDC8',
  nightTint: 'rgba(0, 40, 32, 0.24)',
  pinRim: '#FFFFFF',
  pinShadow: 'rgba(0, 0, 0, 0.35)',
  position: '#1A73E8',
  accuracy: 'rgba(26, 115, 232, 0.22)',
};
