import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { en } from './en';
import { pl } from './pl';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;
const KEY_PATTERN = new RegExp(`^(${Object.keys(en).join('|')})\\.`);

/** Returns `[key, text]` for each string under `value`. */
function listEntries(value, key) {
  if (typeof value === 'string') {
    return [[key, value]];
  }
  return Object.entries(value).flatMap(([name, child]) =>
    listEntries(child, key ? `${key}.${name}` : name),
  );
}

const toBaseKey = key => key.replace(PLURAL_SUFFIX_PATTERN, '');
const listKeys = translations => listEntries(translations).map(([key]) => key);
const listBaseKeys = translations => [...new Set(listKeys(translations).map(toBaseKey))].sort();

function listPlaceholders(translations) {
  const placeholders = listEntries(translations).flatMap(([key, text]) =>
    (text.match(/{{.+?}}/g) ?? [])
      // A singular form may spell its number out.
      .filter(placeholder => placeholder !== '{{count}}')
      .map(placeholder => `${toBaseKey(key)} ${placeholder}`),
  );
  return [...new Set(placeholders)].sort();
}

function listSourceFiles() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(
      name => name.endsWith('.js') && !name.endsWith('.test.js') && !name.startsWith('assets'),
    )
    .map(name => path.join(SOURCE_DIRECTORY, name));
}

/**
 * Returns a pattern for each string or template literal in the app that starts like a key. A
 * substitution in a template matches one segment of a key.
 */
function findKeyReferences() {
  const patterns = [];

  function addReference(literalParts) {
    if (KEY_PATTERN.test(literalParts[0])) {
      const escapedParts = literalParts.map(part => part.replace(/\W/g, '\\$&'));
      patterns.push(new RegExp(`^${escapedParts.join('[^.]+')}$`));
    }
  }

  for (const filename of listSourceFiles()) {
    traverse(parseSync(readFileSync(filename, 'utf8'), { filename }), {
      StringLiteral: ({ node }) => addReference([node.value]),
      TemplateLiteral: ({ node }) => addReference(node.quasis.map(quasi => quasi.value.cooked)),
    });
  }
  return patterns;
}

describe("the app's source", () => {
  const keys = listBaseKeys(en);
  const references = findKeyReferences();

  test('uses no key that is missing', () => {
    expect(references.filter(pattern => !keys.some(key => pattern.test(key)))).toEqual([]);
  });

  test('leaves no key unused', () => {
    expect(keys.filter(key => !references.some(pattern => pattern.test(key)))).toEqual([]);
  });
});

test('Polish has the same keys as English', () => {
  expect(listBaseKeys(pl)).toEqual(listBaseKeys(en));
});

test('Polish has the same placeholders as English', () => {
  expect(listPlaceholders(pl)).toEqual(listPlaceholders(en));
});

test.each([
  ['English', en, ['one', 'other']],
  ['Polish', pl, ['one', 'few', 'many', 'other']],
])('%s has every form of each plural', (_, translations, forms) => {
  const pluralKeys = [...listKeys(en), ...listKeys(pl)].filter(key =>
    PLURAL_SUFFIX_PATTERN.test(key),
  );
  const expectedKeys = pluralKeys.flatMap(key => forms.map(form => `${toBaseKey(key)}_${form}`));

  expect(listKeys(translations)).toEqual(expect.arrayContaining(expectedKeys));
});
