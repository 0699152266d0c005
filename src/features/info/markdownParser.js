import { MarkdownIt } from 'react-native-markdown-display';

/**
 * Replaces each image with its alternative text, so nothing remote is loaded, and each hard break
 * with a line break. The renderer treats both as blocks, which would split the link or emphasis
 * around them.
 */
function convertBlocksToText({ tokens }) {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'image') {
      Object.assign(token, { type: 'text', children: null });
    } else if (token.type === 'hardbreak') {
      token.type = 'softbreak';
    }
  }
}

/** HTML stays text. Bare URLs and email addresses become links. */
export const markdownParser = new MarkdownIt({ html: false, linkify: true }).use(parser =>
  parser.core.ruler.push('convert_blocks_to_text', convertBlocksToText),
);
