import ICAL from 'ical.js';
import { createFridayTimes, createTestContent } from '../../../test/helpers/testContent';
import { createEventRecord, toFestivalMs } from '../../../test/helpers/testFeed';
import { createCalendarFile } from './calendarFile';

function exportEvent(eventOptions) {
  const content = createTestContent({
    events: [createEventRecord({ id: 'act-1', ...eventOptions })],
  });
  return createCalendarFile(content.events, content, toFestivalMs('2027-05-21 20:15'));
}

function parseEvent(text) {
  return new ICAL.Event(new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent'));
}

test.each([
  'Salt, Pepper; Vinegar',
  'Two\nlines',
  'Back\\slash\\n',
  'Zażółć gęślą jaźń 🎸 '.repeat(12).trim(),
  'Act\nEND:VEVENT\nBEGIN:VEVENT',
])('the title %j reads back unchanged', title => {
  expect(parseEvent(exportEvent({ title })).summary).toBe(title);
});

test('no line is longer than 75 bytes', () => {
  const lines = exportEvent({ title: 'ż🎸'.repeat(100) }).split('\r\n');

  expect(Math.max(...lines.map(line => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test('times are exported in UTC', () => {
  const { startDate, endDate } = parseEvent(exportEvent(createFridayTimes('20:00', '21:30')));

  expect([startDate.toString(), endDate.toString()]).toEqual([
    '2027-05-21T18:00:00Z',
    '2027-05-21T19:30:00Z',
  ]);
});

test('the UID does not depend on the title or time', () => {
  const text = exportEvent({ title: 'Renamed', ...createFridayTimes('10:00', '11:00') });

  expect(parseEvent(text).uid).toBe('act-1@test-2027.stagehop');
});

test('a cancelled event is exported as cancelled', () => {
  const { component } = parseEvent(exportEvent({ cancelled: true }));

  expect(component.getFirstPropertyValue('status')).toBe('CANCELLED');
});
