import { CachesDirectoryPath, readFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { createShare } from './share';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/helpers/libraryMocks/reactNativeFs'),
);
// The attendee cancels every sheet, which the library reports as an error by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: '' };
  }),
}));

const TEXT = { title: 'Test Days', message: 'Join me' };
const FILE = { title: 'My acts', fileName: 'acts.ics', mimeType: 'text/calendar', text: 'Białas' };

test('shareText passes the message, with the title as a mail subject', async () => {
  await createShare().shareText(TEXT);

  expect(Share.open.mock.lastCall[0]).toMatchObject({ subject: 'Test Days', message: 'Join me' });
});

test("shareFile shares a file in the cache directory, which Android's provider exposes", async () => {
  await createShare().shareFile(FILE);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: `file://${CachesDirectoryPath}/acts.ics`,
    type: 'text/calendar',
  });
  expect(await readFile(`${CachesDirectoryPath}/acts.ics`)).toBe('Białas');
});

test.each([
  ['shareText', TEXT],
  ['shareFile', FILE],
])('%s resolves when the attendee cancels', async (name, item) => {
  await expect(createShare()[name](item)).resolves.toBeUndefined();
});

test('a failure to open the sheet rejects', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(createShare().shareText(TEXT)).rejects.toThrow('not_available');
});
