import path from 'node:path';
import { object, string } from 'yup';
import { LIMITS } from '../../../src/api/limits';
import { idSchema, OBJECT_SCHEMAS } from '../../../src/api/schemas';
import { DAY_MS } from '../../../src/utils/durations';
import { isCalendarDate, isTimeZone } from '../../../src/utils/timestamps';
import { InputError } from '../diagnostics';
import { cleanLine } from './cellParsers';
import { createCalendar, listDates } from './createCalendar';
import { findSourceFile, readSourceText } from './sourceFiles';

const FILE_NAME = 'festival.json';
const DEFAULT_DAY_START = '06:00';
const REQUIRED_MESSAGE = 'The field is missing. Add it.';

const text = string().typeError('Expected text. Enclose the value in quotation marks.');
const createCheckedText = (message, isValid) =>
  text.required(REQUIRED_MESSAGE).test({ message, test: value => !value || isValid(value) });
const date = createCheckedText('Not a date. Write it as 2027-05-20.', isCalendarDate);
const link = text.url('Not a web address. Start it with https://.').nullable();
const UNKNOWN_FIELD_MESSAGE = 'Unknown field ${unknown}. Correct its spelling or delete it.';
const createObjectSchema = fields => object(fields).noUnknown(UNKNOWN_FIELD_MESSAGE);

const settingsSchema = createObjectSchema({
  id: idSchema.required(REQUIRED_MESSAGE),
  name: text.required(REQUIRED_MESSAGE),
  venue: text.nullable(),
  timeZone: createCheckedText('Not an IANA time zone. Use one such as Europe/Warsaw.', isTimeZone),
  startDate: date,
  endDate: date,
  dayStartsAt: OBJECT_SCHEMAS.festival.fields.dayStartsAt,
  storeLinks: createObjectSchema({ ios: link, android: link }).nullable(),
  notice: createObjectSchema({ text: text.defined(REQUIRED_MESSAGE), expiresAt: text.nullable() })
    .typeError('Write the notice as {"text": "…", "expiresAt": "2027-05-20 22:00"}.')
    .nullable(),
  bounds: OBJECT_SCHEMAS.sitemap.fields.bounds.test({
    message: 'Expected nwLat above seLat and nwLng below seLng. Check the two corners.',
    test: bounds => !(bounds?.nwLat <= bounds?.seLat || bounds?.nwLng >= bounds?.seLng),
  }),
}).required('Expected an object with the festival settings.');

function describeSyntaxError(error, json) {
  const position = /at position (\d+)/.exec(error.message)?.[1];
  return position ? `line ${json.slice(0, position).split('\n').length}` : cleanLine(error.message);
}

function readSettings(sourceDirectory) {
  const fileName = findSourceFile(sourceDirectory, 'festival', ['.json']);
  if (!fileName) {
    throw new InputError(`File not found in "${sourceDirectory}". Check the source directory.`);
  }
  const json = readSourceText(path.join(sourceDirectory, fileName));
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new InputError(
      `Not valid JSON (${describeSyntaxError(error, json)}). Check for a missing or extra comma, and use straight ` +
        'quotation marks.',
    );
  }
}

function validateSettings(settings, diagnostics) {
  try {
    settingsSchema.validateSync(settings, { strict: true, abortEarly: false });
  } catch (error) {
    for (const { path: field, params, message } of error.inner) {
      const value = typeof params.value === 'object' ? '' : String(params.value ?? '');
      diagnostics.addError({ file: FILE_NAME, field, value, message });
    }
  }
}

function listDays({ startDate, endDate }) {
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  if (dayCount < 1) {
    throw new InputError(`The festival ends before its startDate ${startDate}. Correct the dates.`);
  }
  if (dayCount > LIMITS.dayCount) {
    throw new InputError(`The festival has ${dayCount} days, the limit is ${LIMITS.dayCount}.`);
  }
  return listDates(startDate, dayCount);
}

async function readNotice(notice, calendar, diagnostics) {
  if (!notice?.text.trim()) {
    return undefined;
  }
  const location = { file: FILE_NAME, field: 'notice.expiresAt', value: notice.expiresAt };
  const expiresAt = await diagnostics.collectError(location, () =>
    notice.expiresAt
      ? calendar.formatTimestamp(calendar.parseDateTime(notice.expiresAt))
      : undefined,
  );
  return { text: notice.text.trim(), expiresAt };
}

/** The order in which fields were typed must not change the published bytes. */
function sortKeys(value) {
  return value ? Object.fromEntries(Object.entries(value).sort()) : undefined;
}

/** Throws if the settings are invalid, because no table can be read without dates and time zone. */
export async function readFestival({ sourceDirectory, diagnostics }) {
  const settings = await diagnostics.collectError({ file: FILE_NAME }, () =>
    readSettings(sourceDirectory),
  );
  diagnostics.assertNoErrors();
  validateSettings(settings, diagnostics);
  diagnostics.assertNoErrors();
  const days = await diagnostics.collectError(
    { file: FILE_NAME, field: 'endDate', value: settings.endDate },
    () => listDays(settings),
  );
  diagnostics.assertNoErrors();

  const { id, name, venue, timeZone, dayStartsAt = DEFAULT_DAY_START, storeLinks } = settings;
  const calendar = createCalendar({ timeZone, dayStartsAt, days });
  const notice = await readNotice(settings.notice, calendar, diagnostics);
  return {
    festivalId: id,
    festival: {
      name: cleanLine(name),
      venue: venue ? cleanLine(venue) : undefined,
      timeZone,
      dayStartsAt,
      days,
      storeLinks: sortKeys(storeLinks),
      notice,
    },
    bounds: sortKeys(settings.bounds),
    calendar,
  };
}
