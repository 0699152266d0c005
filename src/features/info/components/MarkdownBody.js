import { StyleSheet, Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../theme/metrics';
import { FONTS } from '../../../theme/typography';
import { parseLink } from '../links';
import { markdownParser } from '../markdownParser';
import { useMarkdownStyles } from '../markdownStyles';

const CARD_HEADING_TYPES = ['heading1', 'heading2'];

/** Starts a card at each main heading. */
function renderBody(node, children) {
  const groups = [];
  node.children.forEach((block, index) => {
    if (index === 0 || CARD_HEADING_TYPES.includes(block.type)) {
      groups.push([]);
    }
    groups.at(-1).push(children[index]);
  });

  return (
    <View style={styles.body}>
      {groups.map((blocks, index) => (
        <Card key={index} style={styles.card}>
          {blocks}
        </Card>
      ))}
    </View>
  );
}

function getTextProps(blockType) {
  if (blockType.startsWith('heading')) {
    const variant = CARD_HEADING_TYPES.includes(blockType) ? 'heading' : 'subheading';
    return { variant, role: 'heading' };
  }
  if (blockType === 'th') {
    return { variant: 'subheading', isCompact: true };
  }
  return { color: 'textSecondary', isCompact: blockType === 'td' };
}

function renderTextGroup(node, children, [block]) {
  return (
    <AppText key={node.key} {...getTextProps(block.type)}>
      {children}
    </AppText>
  );
}

function renderLink(node, children, parents, nodeStyles, onLinkPress) {
  const link = parseLink(node.attributes.href);
  const linkProps = link && {
    role: 'link',
    style: nodeStyles.link,
    onPress: () => onLinkPress(link),
  };
  return (
    <Text key={node.key} {...linkProps}>
      {children}
    </Text>
  );
}

function renderListItem(node, children, [list]) {
  const marker =
    list.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <View key={node.key} style={styles.listItem}>
      <AppText color="accentText" aria-hidden={marker === '•'} isTabular style={styles.marker}>
        {marker}
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

const RULES = {
  body: renderBody,
  link: renderLink,
  list_item: renderListItem,
  text: node => node.content,
  textgroup: renderTextGroup,
};

/** Renders the organiser's Markdown. `onLinkPress` receives a result of `parseLink`. */
export function MarkdownBody({ markdown, onLinkPress }) {
  return (
    <Markdown
      markdownit={markdownParser}
      rules={RULES}
      style={useMarkdownStyles()}
      mergeStyle={false}
      onLinkPress={onLinkPress}
    >
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md },
  card: { gap: SPACING.sm, padding: SPACING.lg },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listItemContent: { flex: 1, gap: SPACING.sm },
  marker: { minWidth: 10, fontFamily: FONTS.bold },
});
