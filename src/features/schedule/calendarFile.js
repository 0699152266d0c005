import { toTimestamp } from '../../utils/timestamps';

// RFC 5545, section 3.1: a line holds at most 75 octets, including the space of a continuation.
const MAX_LINE_BYTES = 74;

function escapeText(text) {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|\r|\n/g, '\\n');
}

function countUtf8Bytes(character) {
  const codePoint = character.codePointAt(0);
  return 1 + [0x80, 0x800, 0x10000].filter(threshold => codePoint >= threshold).length;
}

function foldLine(line) {
  let foldedLine = '';
  let lineBytes = 0;
  for (const character of line) {
    const byteCount = countUtf8Bytes(character);
    if (lineBytes + byteCount > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      lineBytes = 0;
    }
    foldedLine += character;
    lineBytes += byteCount;
  }
  return foldedLine;
}

const formatUtcTime = epochMs => toTimestamp(epochMs).replace(/[-:]|\.\d+/g, '');

function createEventLines(event, { festival, manifest, stagesById }, nowMs) {
  const location = [stagesById.get(event.stageId).name, festival.venue].filter(Boolean).join(', ');
  return [
    'BEGIN:VEVENT',
    // With the same UID and a higher SEQUENCE, a second import updates the entry.
    `UID:${escapeText(`${event.id}@${festival.id}.stagehop`)}`,
    `SEQUENCE:${manifest.version}`,
    `DTSTAMP:${formatUtcTime(nowMs)}`,
    `DTSTART:${formatUtcTime(event.startMs)}`,
    `DTEND:${formatUtcTime(event.endMs)}`,
    `SUMMARY:${escapeText(event.title)}`,
    `LOCATION:${escapeText(location)}`,
    `DESCRIPTION:${escapeText(event.description)}`,
    `STATUS:${event.cancelled ? 'CANCELLED' : 'CONFIRMED'}`,
    'END:VEVENT',
  ];
}

/** Returns the text of an iCalendar file with `events`. */
export function createCalendarFile(events, content, nowMs) {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Stagehop//Festival plan//EN',
    ...events.flatMap(event => createEventLines(event, content, nowMs)),
    'END:VCALENDAR',
  ];
  return lines.map(line => `${foldLine(line)}\r\n`).join('');
}
