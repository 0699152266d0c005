import writeExcelFile from 'write-excel-file/universal';
import { buildOnce, createCsv, createEventsCsv } from '../testing/createWorkspace';

const HEADER = ['title', 'stage', 'day', 'time'];
const ROW = ['Żółte Sowy', 'Main Stage', 'Friday', '20:00 - 21:30'];
const CLEAN_CSV = createCsv(HEADER, ROW);

async function createWorkbook(...grids) {
  const sheets = grids.map((data, index) => ({ sheet: `Sheet ${index + 1}`, data }));
  const blob = await writeExcelFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

async function expectCleanResult(files) {
  const expected = await buildOnce({ 'events.csv': CLEAN_CSV });
  const { manifest } = await buildOnce(files);
  expect(manifest.files).toEqual(expected.manifest.files);
}

describe('a table gives the same feed with', () => {
  it.each([
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['Windows line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['carriage returns as line ends', CLEAN_CSV.replaceAll('\n', '\r')],
    ['headers in another case', createCsv('Title,STAGE,Day,Time', ROW)],
    ['Polish headers', createCsv('Tytuł,Scena,Dzień,Godzina', ROW)],
    ['columns in another order', createCsv([...HEADER].reverse(), [...ROW].reverse())],
    ['an extra column', createCsv([...HEADER, 'fee'], [...ROW, '900'])],
    ['blank rows', createCsv(HEADER, '', ',,,', ROW, '')],
    ['a title above the header', createCsv('Programme; final, really', '', HEADER, ROW)],
    ["Excel's separator line", `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['a repeated header', createCsv(HEADER, ROW, HEADER)],
    ['no-break spaces', CLEAN_CSV.replaceAll(' ', '\u00a0')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    [
      'spaces around quoted cells',
      createCsv(
        HEADER,
        ROW.map(cell => ` "${cell}" `),
      ),
    ],
    ['a line break in a title', CLEAN_CSV.replace('Żółte Sowy', '"Żółte\nSowy"')],
  ])('%s', (_name, csv) => expectCleanResult({ 'events.csv': csv }));

  it('an empty cell between tabs', () =>
    expectCleanResult({
      'events.csv': createCsv(['category', ...HEADER].join('\t'), ['', ...ROW].join('\t')),
    }));

  it('a workbook instead of a CSV file', async () =>
    expectCleanResult({ 'events.csv': null, 'Events.xlsx': await createWorkbook([HEADER, ROW]) }));

  it('a sheet of notes before it', async () =>
    expectCleanResult({
      'events.csv': null,
      'events.xlsx': await createWorkbook([['Notes']], [HEADER, ROW]),
    }));

  it('date and time cells', async () => {
    const day = { value: new Date('2027-05-21T00:00Z'), type: Date, format: 'dd.mm.yyyy' };
    const createTimeCell = hours => ({ value: hours / 24, type: Number, format: 'hh:mm' });
    const workbook = await createWorkbook([
      ['title', 'stage', 'day', 'start', 'end'],
      [ROW[0], ROW[1], day, createTimeCell(20), createTimeCell(21.5)],
    ]);

    await expectCleanResult({ 'events.csv': null, 'events.xlsx': workbook });
  });
});

describe('a table is refused, with the cause, for', () => {
  it.each([
    ['Windows-1250 bytes', Buffer.from('title\nS\xf3wka', 'latin1'), '"CSV UTF-8" or .xlsx'],
    ['UTF-16', Buffer.from(createCsv(HEADER), 'utf16le'), '"CSV UTF-8" or .xlsx'],
    ['an empty file', '', 'Missing column "title", "stage", "time" or "start"'],
    ['a missing column', createCsv('title,day,time'), 'Missing column "stage"'],
    ['a doubled column', createCsv([...HEADER, 'Title']), 'Column "title" appears twice'],
    ['an unclosed quotation mark', createCsv(HEADER, ROW, '"Owls,Main'), 'Row 3 has an unpaired'],
    ['an unquoted comma', createCsv(HEADER, ['Ala', ...ROW]), 'has 5 cells, the header has 4'],
    ['no file', null, 'events.csv: File not found'],
  ])('%s', async (_name, csv, expectedMessage) => {
    await expect(buildOnce({ 'events.csv': csv })).rejects.toThrow(expectedMessage);
  });

  it('a CSV file beside a workbook', async () => {
    await expect(buildOnce({ 'events.xlsx': '' })).rejects.toThrow(
      'Found events.csv and events.xlsx. Keep only one of them.',
    );
  });

  it('an unsupported format', async () => {
    await expect(buildOnce({ 'prizes.ods': '' })).rejects.toThrow('Cannot read prizes.ods');
  });

  it('a damaged workbook', async () => {
    await expect(buildOnce({ 'prizes.xlsx': 'text' })).rejects.toThrow('Not a readable workbook');
  });

  it('rows spread over two sheets', async () => {
    const workbook = await createWorkbook([HEADER, ROW], [HEADER, ROW]);

    await expect(buildOnce({ 'events.csv': null, 'events.xlsx': workbook })).rejects.toThrow(
      'Sheets "Sheet 1", "Sheet 2" each hold this table',
    );
  });

  it('one row more than the limit', async () => {
    const csv = createEventsCsv(Array(20_001).fill(ROW).join('\n'));

    await expect(buildOnce({ 'events.csv': csv })).rejects.toThrow(
      'The table has 20001 rows, the limit is 20000 (eventCount)',
    );
  });
});

it('numbers rows as a spreadsheet does', async () => {
  const csv = createCsv(
    'Programme',
    HEADER,
    '"Two\nlines",Main,Friday,20:00',
    '',
    'Ala,Main,Friday,8ish',
  );

  await expect(buildOnce({ 'events.csv': csv })).rejects.toThrow(
    'events.csv, row 5, column "time"',
  );
});

it('warns about a misspelled optional column', async () => {
  const { warnings } = await buildOnce({ 'events.csv': createCsv([...HEADER, 'descripton'], ROW) });

  expect(warnings).toEqual([
    'events.csv, row 1, column "descripton": The column is ignored. Rename it if it means "description".',
  ]);
});

it('leaves out a row of totals', async () => {
  const csv = createCsv('name,cost,stock', 'Cup,40,10', 'Total,40,10');

  const { feed } = await buildOnce({ 'prizes.csv': csv });

  expect(feed.prizes.map(prize => prize.name)).toEqual(['Cup']);
});
