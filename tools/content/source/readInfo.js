import path from 'node:path';
import { string } from 'yup';
import { InputError } from '../diagnostics';
import { listFileNames } from '../utils/files';
import { readTable } from './readTable';
import { findSourceFile, readSourceText } from './sourceFiles';

const DEFAULT_TITLES = { entry: 'Entry conditions', rules: 'Rules', faq: 'FAQ' };
const HEADING_PATTERN = /^#[ \t]+(.+)(?:\n+>[ \t]*(.+)(?!.|\n>))?/;

const CONTACTS_TABLE = {
  name: 'contacts',
  columns: {
    label: ['name', 'nazwa'],
    description: ['opis'],
    phone: ['telephone', 'phone number', 'tel', 'telefon'],
    email: ['mail', 'email address'],
  },
  requiredColumns: [['label'], ['phone', 'email']],
};

function parsePhone(text) {
  // Spreadsheet users type an apostrophe to keep a leading "+" or zero.
  const phone = text.replace(/^'/, '');
  if (!/^\(?\+?[\d ()./-]+$/.test(phone) || phone.replace(/\D/g, '').length < 3) {
    throw new InputError(
      'Not a phone number. Write it as +48 12 345 67 89, in a cell formatted as text.',
    );
  }
  return phone;
}

function parseEmail(text) {
  if (!string().email().isValidSync(text)) {
    throw new InputError('Not an email address. Write one address, such as info@example.org.');
  }
  return text;
}

function readContact(row) {
  if (!row.getLine('phone') && !row.getLine('email')) {
    row.reportError('phone', 'The contact has no phone and no email. Enter at least one.');
  }
  return {
    label: row.readRequired('label'),
    description: row.readOptional('description'),
    phone: row.readOptional('phone', parsePhone),
    email: row.readOptional('email', parseEmail),
  };
}

function readMarkdownSection(infoDirectory, kind) {
  const fileName = findSourceFile(infoDirectory, kind, ['.md']);
  const markdown = fileName && readSourceText(path.join(infoDirectory, fileName)).trim();
  if (!markdown) {
    return null;
  }
  const [heading = '', title = DEFAULT_TITLES[kind], summary] =
    HEADING_PATTERN.exec(markdown) ?? [];
  const body = markdown.slice(heading.length).trim();
  return { id: kind, kind, title: title.trim(), summary: summary?.trim(), body, contacts: [] };
}

function warnAboutUnknownSections(infoDirectory, diagnostics) {
  const expectedNames = Object.keys(DEFAULT_TITLES).map(kind => `${kind}.md`);
  const message = `The file is ignored. The sections are ${expectedNames.join(', ')}.`;
  listFileNames(infoDirectory)
    .filter(name => /\.md$/i.test(name) && !expectedNames.includes(name.toLowerCase()))
    .forEach(name => diagnostics.addWarning({ file: `info/${name}`, message }));
}

export async function readInfo(context) {
  const { sourceDirectory, diagnostics } = context;
  const infoDirectory = path.join(sourceDirectory, 'info');
  warnAboutUnknownSections(infoDirectory, diagnostics);
  const sections = await Promise.all(
    Object.keys(DEFAULT_TITLES).map(kind =>
      diagnostics.collectError({ file: `info/${kind}.md` }, () =>
        readMarkdownSection(infoDirectory, kind),
      ),
    ),
  );
  const contacts = ((await readTable(CONTACTS_TABLE, context)) ?? []).map(readContact);
  if (contacts.length > 0) {
    sections.push({ id: 'contacts', kind: 'contacts', title: 'Contacts', body: '', contacts });
  }
  return sections.filter(Boolean);
}
