export const BRAND_COLORS = { yellow: '#FFCC00', black: '#000000', white: '#FFFFFF' };

const SHARED_COLORS = {
  accent: BRAND_COLORS.yellow,
  onAccent: BRAND_COLORS.black,
  accentBorder: 'rgba(255, 204, 0, 0.4)',
  live: '#D32F2F',
  onLive: BRAND_COLORS.white,
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: BRAND_COLORS.white,
  shadow: 'rgba(0, 0, 0, 0.18)',
  transparent: 'transparent',
};

const createStatusFills = opacity => ({
  successFill: `rgba(46, 213, 115, ${opacity})`,
  warningFill: `rgba(255, 143, 0, ${opacity})`,
  errorFill: `rgba(244, 67, 54, ${opacity})`,
  infoFill: `rgba(33, 150, 243, ${opacity})`,
});

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  ...createStatusFills(0.12),
  page: '#FFFFFF',
  tabBar: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F5F7FA',
  border: '#E5E7EB',
  text: '#111111',
  textSecondary: '#5F6368',
  textTertiary: '#646E7B',
  accentText: '#8A6D00',
  accentFill: '#FFF9D6',
  success: '#15703A',
  warning: '#9A4D00',
  error: '#B71C1C',
  info: '#1565C0',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  ...createStatusFills(0.15),
  page: '#000000',
  tabBar: '#111111',
  card: '#161616',
  inset: '#1A1A1A',
  border: 'rgba(255, 255, 255, 0.15)',
  text: '#FFFFFF',
  textSecondary: '#A0AAB5',
  textTertiary: '#8A95A5',
  accentText: '#FFCC00',
  accentFill: '#2A2400',
  success: '#2ED573',
  warning: '#FF8F00',
  error: '#FF6B60',
  info: '#64B5F6',
};
