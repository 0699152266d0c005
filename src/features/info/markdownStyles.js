import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { FONTS, TEXT_STYLES } from '../../theme/typography';

/** Keyed by the renderer's node types. Each entry replaces the renderer's default style. */
export const useMarkdownStyles = createStylesHook(colors => {
  const subheading = { marginTop: SPACING.sm };
  const code = { backgroundColor: colors.inset, color: colors.text };
  const codeBlock = {
    ...TEXT_STYLES.body,
    ...code,
    padding: SPACING.md,
    borderRadius: RADII.button,
  };
  const tableCell = { flex: 1, padding: SPACING.sm };

  return {
    heading1: {},
    heading2: {},
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    paragraph: {},
    strong: { fontFamily: FONTS.bold, color: colors.text },
    // Outfit has no italic face.
    em: { fontFamily: FONTS.medium, color: colors.text },
    link: { color: colors.accentText, textDecorationLine: 'underline' },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    blockquote: {
      gap: SPACING.sm,
      paddingLeft: SPACING.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.accent,
    },
    hr: { height: 1, backgroundColor: colors.border },
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    table: {},
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
    th: tableCell,
    td: tableCell,
  };
});
