import {
  buildOnce,
  createCsv,
  createEventsCsv,
  createFestivalJson,
  createSvg,
} from '../testing/createWorkspace';

const buildPlaces = (...lines) =>
  buildOnce({ 'site-plan.svg': createSvg(200, 400), 'places.csv': createCsv(...lines) });

describe('festival.json', () => {
  it('gives the name, time zone, day start and days', async () => {
    expect((await buildOnce()).feed.festival).toEqual({
      name: 'Test Days',
      timeZone: 'Europe/Warsaw',
      dayStartsAt: '06:00',
      days: ['2027-05-20', '2027-05-21', '2027-05-22', '2027-05-23'],
    });
  });

  it("reads a notice's expiry as festival time", async () => {
    const notice = { text: 'Storm', expiresAt: '2027-05-21 23:00' };

    const { feed } = await buildOnce({ 'festival.json': createFestivalJson({ notice }) });

    expect(feed.festival.notice).toEqual({ text: 'Storm', expiresAt: '2027-05-21T23:00:00+02:00' });
  });

  it('publishes the same bytes for fields in any order', async () => {
    const [ios, android] = ['https://example.org/i', 'https://example.org/a'];
    const first = await buildOnce({
      'festival.json': createFestivalJson({ storeLinks: { ios, android } }),
    });

    const second = await buildOnce({
      'festival.json': createFestivalJson({ storeLinks: { android, ios } }),
    });

    expect(second.manifest.files).toEqual(first.manifest.files);
  });

  it.each([
    [{ timeZone: 'Warsaw' }, 'field "timeZone", value "Warsaw": Not an IANA time zone'],
    [{ name: undefined }, 'field "name": The field is missing'],
    [{ startDate: '20.05.2027' }, 'Not a date. Write it as 2027-05-20'],
    [{ endDate: '2027-05-19' }, 'The festival ends before its startDate'],
    [{ endDate: '2028-05-19' }, 'The festival has 366 days, the limit is 120'],
    [{ dayStartAt: '07:00' }, 'Unknown field dayStartAt'],
    [{ bounds: { nwLat: 1, nwLng: 1, seLat: 2, seLng: 2 } }, 'Expected nwLat above seLat'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    await expect(buildOnce({ 'festival.json': createFestivalJson(overrides) })).rejects.toThrow(
      expectedMessage,
    );
  });

  it('names the line of a syntax error', async () => {
    await expect(buildOnce({ 'festival.json': '{\n"id": "a",\n}' })).rejects.toThrow(
      'Not valid JSON (line 3)',
    );
  });
});

describe('events', () => {
  const buildEventWith = async (column, cell) => {
    const csv = createCsv(`title,stage,day,time,${column}`, `Owls,Main,Friday,20:00,${cell}`);
    return (await buildOnce({ 'events.csv': csv })).feed.events[0];
  };

  it.each([
    ['', 'concert'],
    ['DJ', 'dj'],
    ['Side event', 'side'],
    ['wydarzenie towarzyszące', 'side'],
  ])('reads category "%s" as %s', async (cell, expectedCategory) => {
    expect((await buildEventWith('category', cell)).category).toBe(expectedCategory);
  });

  it.each([
    ['yes', true],
    ['TAK', true],
    ['x', true],
    ['✓', true],
    ['FALSE', false],
    ['', false],
  ])('reads cancelled "%s" as %s', async (cell, expectedValue) => {
    expect((await buildEventWith('cancelled', cell)).cancelled).toBe(expectedValue);
  });

  it('refuses an unclear cancellation', async () => {
    await expect(buildEventWith('cancelled', '?')).rejects.toThrow('Use one of: yes, no');
  });

  it('makes one stage of names that differ in case', async () => {
    const csv = createEventsCsv(
      'A,MAIN,Friday,18:00',
      'B,Main,Friday,19:00',
      'C,Main,Friday,20:00',
    );

    expect((await buildOnce({ 'events.csv': csv })).feed.stages).toMatchObject([
      { name: 'Main', placeId: null },
    ]);
  });

  it('links a stage to the place of its name', async () => {
    const { feed } = await buildPlaces('id,name,category,x,y', 'meadow,main,stage,0.5,0.5');

    expect(feed.stages[0].placeId).toBe('meadow');
  });

  it("refuses a stage that misspells a place's name", async () => {
    await expect(buildPlaces('name,category,x,y', 'Mian,stage,0.5,0.5')).rejects.toThrow(
      'No place has this name. Write "Mian"',
    );
  });
});

describe('places', () => {
  it.each(['0.25;0.5', '0,25;0,5', '25%;50%', '50;200', '2.5E-01;5E-01'])(
    'reads position %s',
    async position => {
      const { feed } = await buildPlaces('name;category;x;y', `Main;stage;${position}`);

      expect(feed.places[0]).toMatchObject({ x: 0.25, y: 0.5 });
    },
  );

  it.each([
    ['201;10', 'Enter 0 to 200 pixels'],
    ['0.5;10', 'Use one unit for both x and y'],
    ['1,200;10', 'could mark thousands or decimals'],
    ['-0.1;0.5', 'Outside the site plan'],
  ])('refuses position %s', async (position, expectedMessage) => {
    await expect(buildPlaces('name;category;x;y', `Main;stage;${position}`)).rejects.toThrow(
      expectedMessage,
    );
  });

  it.each([
    ['Prize desk', 'prizeDesk'],
    ['game station', 'station'],
    ['Exit', 'entry'],
  ])('reads category "%s" as %s', async (cell, expectedCategory) => {
    const { feed } = await buildPlaces('name,category,x,y', `Spot,${cell},0.5,0.5`);

    expect(feed.places[0].category).toBe(expectedCategory);
  });

  const LOCATED_PLACES = [
    'A,food,0,0,52.2,21',
    'B,food,0.4,0.4,52.16,21.04',
    'C,food,1,0,52.2,21.1',
    'D,food,0,1,52.1,21',
  ];

  it('takes the widest triangle as control points', async () => {
    const { feed } = await buildPlaces('name,category,x,y,lat,lng', ...LOCATED_PLACES);

    expect(feed.sitemap.controlPoints).toEqual([
      { x: 1, y: 0, lat: 52.2, lng: 21.1 },
      { x: 0, y: 1, lat: 52.1, lng: 21 },
      { x: 0, y: 0, lat: 52.2, lng: 21 },
    ]);
  });

  it('refuses swapped latitude and longitude', async () => {
    await expect(buildPlaces('name,category,x,y,lng,lat', ...LOCATED_PLACES)).rejects.toThrow(
      'lat and lng are not swapped',
    );
  });

  it('refuses control points on one line', async () => {
    const rows = [...LOCATED_PLACES.slice(0, 2), 'E,food,1,1,52.1,21.1'];

    await expect(buildPlaces('name,category,x,y,lat,lng', ...rows)).rejects.toThrow(
      'almost on one line',
    );
  });
});

describe('stations and prizes', () => {
  it('keeps a station without hours active for the whole festival', async () => {
    const { feed } = await buildOnce({ 'stations.csv': createCsv('name,points', 'Oak,20') });

    expect(feed.stations[0]).toMatchObject({
      activeFrom: '2027-05-20T06:00:00+02:00',
      activeTo: '2027-05-24T06:00:00+02:00',
    });
  });

  it.each([
    ['stations.csv', 'name,points\nOak,101', 'Enter a whole number from 1 to 100'],
    ['stations.csv', 'name,points\nOak,5\noak,5', 'Row 2 has the same name'],
    ['stations.csv', 'name,points,active to\nOak,5,2027-05-21', 'Not a date with a time'],
    ['stations.csv', 'name,points,active to\nOak,5,2027-05-19 10:00', 'closes before it opens'],
    ['prizes.csv', 'name,cost,stock\nCup,40,1.000', 'could mark thousands or decimals'],
    ['prizes.csv', 'name,cost,stock,icon\nCup,40,5,goblet-x', 'Not a Material Design Icons name'],
  ])('refuses %s with %j', async (fileName, csv, expectedMessage) => {
    await expect(buildOnce({ [fileName]: csv })).rejects.toThrow(expectedMessage);
  });
});

describe('info', () => {
  it('splits a file into title, summary and body', async () => {
    const { feed } = await buildOnce({
      'info/rules.md': '# House rules\n\n> Be kind\n\nNo glass.\n',
    });

    expect(feed.info[0]).toMatchObject({
      title: 'House rules',
      summary: 'Be kind',
      body: 'No glass.',
    });
  });

  it('leaves a quotation of several lines in the body', async () => {
    const { feed } = await buildOnce({ 'info/rules.md': '# Rules\n> One\n> Two' });

    expect(feed.info[0].body).toBe('> One\n> Two');
  });

  it('orders the sections and gives them default titles', async () => {
    const { feed } = await buildOnce({
      'info/faq.md': 'Text',
      'info/rules.md': 'Text',
      'info/entry.md': 'Text',
      'contacts.csv': createCsv('label,phone', 'Office,+48 00 555 01 00'),
    });

    expect(feed.info.map(section => section.title)).toEqual([
      'Entry conditions',
      'Rules',
      'FAQ',
      'Contacts',
    ]);
  });

  it.each([
    ['Office,4.86E+10,', 'Not a phone number'],
    ['Office,,office(at)example.org', 'Not an email address'],
    ['Office,,', 'The contact has no phone and no email'],
  ])('refuses the contact %s', async (row, expectedMessage) => {
    await expect(
      buildOnce({ 'contacts.csv': createCsv('label,phone,email', row) }),
    ).rejects.toThrow(expectedMessage);
  });
});
