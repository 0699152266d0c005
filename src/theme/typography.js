/** PostScript names. One family per weight, because Android ignores fontWeight for asset fonts. */
export const FONTS = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 56, lineHeight: 64 },
  headline: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

/** The text scale limit for large type and for chrome that shares a line with other controls. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** The text scale from which side-by-side content is stacked. */
export const LARGE_FONT_SCALE = 1.4;
