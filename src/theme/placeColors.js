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
