/** Pairs of theme color names for tinted elements: badges, banners and icon tiles. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'inset' },
  accent: { foreground: 'accentText', background: 'accentFill' },
  solid: { foreground: 'onAccent', background: 'accent' },
  live: { foreground: 'onLive', background: 'live' },
  success: { foreground: 'success', background: 'successFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  error: { foreground: 'error', background: 'errorFill' },
  info: { foreground: 'info', background: 'infoFill' },
};
