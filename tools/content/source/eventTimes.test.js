import {
  buildOnce,
  createCsv,
  createEventsCsv,
  createFestivalJson,
} from '../testing/createWorkspace';

async function buildEvents(csv, festival) {
  const { feed } = await buildOnce({
    'events.csv': csv,
    'festival.json': createFestivalJson(festival),
  });
  return feed.events;
}

async function buildEvent(day, time, festival) {
  const [event] = await buildEvents(createEventsCsv(`Owls,Main,"${day}",${time}`), festival);
  return event;
}

async function buildEventWithStart(start, end, festival) {
  const [event] = await buildEvents(
    createCsv('title,stage,start,end', `Owls,Main,${start},${end}`),
    festival,
  );
  return event;
}

describe('day', () => {
  it.each([
    'Friday',
    'FRI',
    'piątek',
    'pt.',
    '2027-05-21',
    '2027/5/21',
    '21.05.2027',
    '21.05',
    '21/05/2027',
    '5/21/27',
    '21 May 2027',
    'May 21st, 2027',
    'Fri 21 May',
    '21 maja 2027 r.',
    '2027-05-21 00:00:00',
  ])('reads "%s"', async day => {
    expect((await buildEvent(day, '20:00')).startsAt).toBe('2027-05-21T20:00:00+02:00');
  });

  it('takes the reading of 05/06/2027 that falls in the festival', async () => {
    const event = await buildEvent('05/06/2027', '20:00', { startDate: '2027-05-05' });

    expect(event.startsAt).toBe('2027-05-06T20:00:00+02:00');
  });

  it('is optional in a festival of one day', async () => {
    const event = await buildEvent('', '20:00', { endDate: '2027-05-20' });

    expect(event.startsAt).toBe('2027-05-20T20:00:00+02:00');
  });

  it.each([
    ['05/06/2027', 'Could mean 2027-06-05 or 2027-05-06'],
    ['Friday', 'Could mean 2027-05-07 or 2027-05-14 or'],
  ])('refuses the ambiguous "%s"', async (day, expectedMessage) => {
    const festival = { startDate: '2027-05-05', endDate: '2027-06-06' };

    await expect(buildEvent(day, '20:00', festival)).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['Monday', 'has no such weekday'],
    ['2026-05-21', '2026-05-21 is outside the festival'],
    ['Saturday 21.05.2027', 'The weekday does not match the date'],
    ['31.04.2027', 'Not a date or a weekday'],
    ['next week', 'Not a date or a weekday'],
    ['46528', "This is a spreadsheet's number for a date"],
  ])('refuses "%s"', async (day, expectedMessage) => {
    await expect(buildEvent(day, '20:00')).rejects.toThrow(expectedMessage);
  });

  it('refuses a time after midnight under the header "date"', async () => {
    const csv = createCsv('title,stage,date,time', 'Owls,Main,2027-05-21,01:00');

    await expect(buildEvents(csv)).rejects.toThrow('could be the calendar date or the night');
  });
});

describe('time', () => {
  it.each([
    '20:00 - 21:30',
    '20.00–21.30',
    '20:00:00-21:30:00',
    '20 to 21:30',
    '8:00 PM - 9:30 PM',
    '8 - 9.30pm',
  ])('reads "%s"', async time => {
    expect(await buildEvent('Friday', time)).toMatchObject({
      startsAt: '2027-05-21T20:00:00+02:00',
      endsAt: '2027-05-21T21:30:00+02:00',
    });
  });

  it('starts "11 - 1 PM" in the morning', async () => {
    expect((await buildEvent('Friday', '11 - 1 PM')).startsAt).toBe('2027-05-21T11:00:00+02:00');
  });

  it.each(['00:00', '24:00', '12 AM'])('puts Friday %s in the night after Friday', async time => {
    expect((await buildEvent('Friday', time)).startsAt).toBe('2027-05-22T00:00:00+02:00');
  });

  it('keeps a start at dayStartsAt on its own date', async () => {
    expect((await buildEvent('Friday', '06:00')).startsAt).toBe('2027-05-21T06:00:00+02:00');
  });

  it('ends past midnight when the end is before the start', async () => {
    expect((await buildEvent('Friday', '23:00 - 07:00')).endsAt).toBe('2027-05-22T07:00:00+02:00');
  });

  it.each([
    ['17:00 - 16:30', 'it would last over 18 hours'],
    ['25:00', 'Not a time range'],
    ['20:75', 'Not a time range'],
    ['', 'The cell is empty'],
  ])('refuses "%s"', async (time, expectedMessage) => {
    await expect(buildEvent('Friday', time)).rejects.toThrow(expectedMessage);
  });
});

describe('start and end', () => {
  it('takes a full date and time as written', async () => {
    expect(await buildEventWithStart('21.05.2027 01:00', '2027-05-23T10:00')).toMatchObject({
      startsAt: '2027-05-21T01:00:00+02:00',
      endsAt: '2027-05-23T10:00:00+02:00',
    });
  });

  it('converts a UTC offset to festival time', async () => {
    const event = await buildEventWithStart('2027-05-21T18:00:00Z', '');

    expect(event.startsAt).toBe('2027-05-21T20:00:00+02:00');
  });

  it.each([
    ['2027-05-24 06:00', '', 'The start is outside the festival'],
    ['2027-05-21 20:00', '2027-05-21 19:00', 'The end is before the start'],
    ['20:00', '21:00', 'column "day": The row needs this column'],
  ])('refuses "%s" to "%s"', async (start, end, expectedMessage) => {
    await expect(buildEventWithStart(start, end)).rejects.toThrow(expectedMessage);
  });

  it('refuses a time column that contradicts them', async () => {
    const csv = createCsv('title,stage,day,time,start', 'Owls,Main,Friday,21:00,20:00');

    await expect(buildEvents(csv)).rejects.toThrow('The start and end columns say otherwise');
  });
});

describe('a missing end', () => {
  it.each([
    ['the next start on the stage', '20:00', 'Main,Friday,23:00', '23:00'],
    ['the next start when it has zero length', '20:00 - 20:00', 'Main,Friday,20:30', '20:30'],
    [
      'one hour when the next start is over three hours away',
      '20:00',
      'Main,Friday,23:01',
      '21:00',
    ],
    ['one hour when only another stage follows', '20:00', 'Tent,Friday,20:30', '21:00'],
  ])('becomes %s', async (_name, time, nextSlot, expectedEnd) => {
    const events = await buildEvents(
      createEventsCsv(`Owls,Main,Friday,${time}`, `Next,${nextSlot}`),
    );

    expect(events[0].endsAt).toBe(`2027-05-21T${expectedEnd}:00+02:00`);
  });
});

describe('daylight saving', () => {
  const SPRING = { startDate: '2027-03-27', endDate: '2027-03-28' };
  const AUTUMN = { startDate: '2027-10-30', endDate: '2027-10-31' };

  it('changes the offset within an event', async () => {
    expect(await buildEvent('Saturday', '23:00 - 04:00', SPRING)).toMatchObject({
      startsAt: '2027-03-27T23:00:00+01:00',
      endsAt: '2027-03-28T04:00:00+02:00',
    });
  });

  it('refuses the skipped hour', async () => {
    await expect(buildEvent('Saturday', '02:30', SPRING)).rejects.toThrow(
      'The clocks skip this time',
    );
  });

  it('refuses the repeated hour and offers both readings', async () => {
    await expect(buildEvent('Saturday', '02:30', AUTUMN)).rejects.toThrow(
      '2027-10-31T02:30:00+02:00 or 2027-10-31T02:30:00+01:00',
    );
  });

  it('accepts the repeated hour with an offset', async () => {
    const event = await buildEventWithStart('2027-10-31T02:30:00+01:00', '', AUTUMN);

    expect(event.startsAt).toBe('2027-10-31T02:30:00+01:00');
  });
});
