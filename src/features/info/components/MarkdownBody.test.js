import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Image } from 'react-native';
import { MarkdownBody } from './MarkdownBody';

function renderMarkdown(markdown) {
  const onLinkPress = jest.fn();
  render(<MarkdownBody markdown={markdown} onLinkPress={onLinkPress} />);
  return onLinkPress;
}

test('a heading has the heading role', () => {
  renderMarkdown('## Tickets\n\nBring one.');

  expect(screen.getAllByRole('heading')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Tickets' })).toBeVisible();
});

test('bold text uses the bold font file without a font weight', () => {
  renderMarkdown('Call **112** now');

  expect(screen.getByText('112')).toHaveStyle({ fontFamily: 'Outfit-Bold', fontWeight: undefined });
});

test('a numbered list inside a bullet list keeps its numbers', () => {
  renderMarkdown('- Steps\n\n  3. Scan\n  4. Claim');

  expect(screen.getByText('3.')).toBeVisible();
  expect(screen.getByText('4.')).toBeVisible();
});

test('a hard break inside bold text stays a line break', () => {
  renderMarkdown('**Main Gate  \nWest Gate**');

  expect(screen.getByText('Main Gate\nWest Gate', { normalizer: text => text })).toBeVisible();
});

test('HTML stays text', () => {
  renderMarkdown('<script>alert(1)</script> and <b>bold</b>');

  expect(screen.getByText('<script>alert(1)</script> and <b>bold</b>')).toBeVisible();
});

test('an image shows its description and loads nothing', () => {
  renderMarkdown('![Site plan](https://example.org/plan.png)');

  expect(screen.getByText('Site plan')).toBeVisible();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test.each([
  ['[Tickets](https://example.org/tickets)', 'https://example.org/tickets'],
  ['[![Logo](https://example.org/logo.png)](https://example.org)', 'https://example.org'],
  ['[Call us](tel:112)', 'tel:112'],
  ['Write to office@example.org.', 'mailto:office@example.org'],
])('%s opens %s', (markdown, expectedUrl) => {
  const onLinkPress = renderMarkdown(markdown);

  fireEvent.press(screen.getByRole('link'));

  expect(onLinkPress).toHaveBeenCalledWith(expect.objectContaining({ url: expectedUrl }));
});

test.each(['http://example.org', 'sms:112', 'rules.md'])('a link to %s is plain text', href => {
  renderMarkdown(`[Read more](${href})`);

  expect(screen.getByText('Read more')).toBeVisible();
  expect(screen.queryByRole('link')).toBeNull();
});

test('any mix of Markdown syntax renders without an image', () => {
  const fragments = [
    ...['a', ' ', '\n', '\n\n', '  \n', '    ', '# ', '- ', '1. ', '> ', '---', '<br>'],
    ...['**', '*', '~~', '`', '```', '|a|b|\n|-|:-:|\n', '[', '![', '](https://example.org)'],
  ];
  const markdowns = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 30, size: 'max' });

  fc.assert(
    fc.property(markdowns, markdown => {
      renderMarkdown(markdown);
      expect(screen.UNSAFE_queryByType(Image)).toBeNull();
      screen.unmount();
    }),
    { seed: 1, numRuns: 300 },
  );
});
