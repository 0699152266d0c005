import { createEmailLink, createPhoneLink, parseLink } from './links';

test.each([
  ['https://example.org/a?b=c', 'web', 'https://example.org/a?b=c', 'https://example.org/a?b=c'],
  ['HTTPS://example.org/A', 'web', 'https://example.org/A', 'https://example.org/A'],
  ['mailto:a@example.org?subject=Hi', 'email', 'mailto:a@example.org?subject=Hi', 'a@example.org'],
  ['tel:+48%20112', 'phone', 'tel:+48%20112', '+48 112'],
  ['tel:100%', 'phone', 'tel:100%', '100%'],
])('parseLink accepts %s', (href, kind, url, text) => {
  expect(parseLink(href)).toEqual({ kind, url, text });
});

test.each([
  'http://example.org',
  'https:example.org',
  'intent://scan#Intent;end',
  'sms:112',
  'file:///notes.txt',
  '//example.org',
  'rules.md',
  'tel:',
  '',
])('parseLink refuses "%s"', href => {
  expect(parseLink(href)).toBeNull();
});

test.each([
  ['+48 00 555 01 00', 'tel:+48005550100'],
  ['(12) 345-67.89', 'tel:123456789'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['112', 'tel:112'],
])('the phone number "%s" dials %s', (phone, expectedUrl) => {
  expect(createPhoneLink(phone).url).toBe(expectedUrl);
});

test('an email address cannot add fields to the message', () => {
  expect(createEmailLink('a?subject=b@example.org').url).toBe('mailto:a%3Fsubject%3Db@example.org');
});
