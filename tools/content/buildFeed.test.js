import fs from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { readFeed, readManifest } from './feed/readFeed';
import { buildOnce, createCsv, createEventsCsv, createWorkspace } from './testing/createWorkspace';

const PRIZES = { 'prizes.csv': createCsv('name,cost,stock', 'Cup,40,10') };

const createProgramme = owlsStart => ({
  'events.csv': createEventsCsv(`Owls,Main,Friday,${owlsStart}`, 'Foxes,Tent,Friday,22:00'),
});
const readLockText = ({ sourceDirectory }) =>
  fs.readFileSync(path.join(sourceDirectory, 'content.lock.json'), 'utf8');

afterEach(() => jest.restoreAllMocks());

describe('errors', () => {
  it('are listed together with file, row, column, value and fix', async () => {
    const files = {
      ...createProgramme('late'),
      'stations.csv': createCsv('Name,Points', 'Oak,500'),
    };

    await expect(buildOnce(files)).rejects.toThrow(
      [
        'Found 2 errors; nothing was written.',
        '  events.csv, row 2, column "time", value "late": Not a time range. Write it as 20:00 - 21:30.',
        '  stations.csv, row 2, column "Points", value "500": Enter a whole number from 1 to 100.',
      ].join('\n'),
    );
  });

  it('leave no output directory and no lock file', async () => {
    const workspace = createWorkspace(createProgramme('late'));

    await expect(workspace.build()).rejects.toThrow('Found 1 error');

    expect(fs.readdirSync(workspace.directory)).toEqual(['source']);
    expect(fs.readdirSync(workspace.sourceDirectory)).toEqual(['events.csv', 'festival.json']);
  });

  it('include an events table that lost all its rows', async () => {
    const workspace = createWorkspace();
    await workspace.build();

    await expect(workspace.build({ 'events.csv': createEventsCsv() })).rejects.toThrow(
      'The table has no rows',
    );
  });

  it('include a lock file of a later format', async () => {
    const workspace = createWorkspace();
    await workspace.build();
    const lockText = JSON.stringify({ ...JSON.parse(readLockText(workspace)), formatVersion: 2 });

    await expect(workspace.build({ 'content.lock.json': lockText })).rejects.toThrow(
      'has formatVersion 2, and this tool reads up to 1',
    );
  });

  it('include a damaged lock file', async () => {
    await expect(buildOnce({ 'content.lock.json': '{}' })).rejects.toThrow(
      'Restore it from a backup',
    );
  });

  it("include another program's manifest.json in the output directory", async () => {
    const workspace = createWorkspace({ '../feed/manifest.json': '{"name": "Web app"}' });

    await expect(workspace.build()).rejects.toThrow('is not a feed manifest');
  });
});

describe('the version', () => {
  it('stays, with the manifest, when nothing changed', async () => {
    const workspace = createWorkspace();
    const { manifest } = await workspace.build();

    expect(await workspace.build()).toMatchObject({ version: 1, isUnchanged: true, manifest });
  });

  it("rises above the lock file's in an empty output directory", async () => {
    const workspace = createWorkspace();
    await workspace.build();

    const result = await workspace.build(
      {},
      { outputDirectory: path.join(workspace.directory, 'other') },
    );

    expect(result.version).toBe(2);
  });

  it("rises above the output directory's, and keeps its changes, when the lock file is stale", async () => {
    const workspace = createWorkspace(createProgramme('20:00'));
    await workspace.build();
    const staleLockText = readLockText(workspace);
    await workspace.build(createProgramme('21:00'));

    const result = await workspace.build({
      'content.lock.json': staleLockText,
      ...createProgramme('22:00'),
    });

    expect(result.version).toBe(3);
    expect(result.feed.events[0].previousStartsAt).toBe('2027-05-21T21:00:00+02:00');
  });
});

describe('the staff PIN', () => {
  it('is published as its SHA-256, leading zero included', async () => {
    expect((await buildOnce(PRIZES, { staffPin: '0000' })).manifest.staffPinHash).toBe(
      '9af15b336e6a9619928537df30b2e6a2376569fcf9d7e773eccede65606529a0',
    );
  });

  it.each([undefined, '', '123', '12345', 'abcd'])(
    'is refused as %j when there are prizes',
    async staffPin => {
      await expect(buildOnce(PRIZES, { staffPin })).rejects.toThrow(
        'STAFF_PIN: Prizes need a staff PIN',
      );
    },
  );

  it('is not needed without prizes', async () => {
    expect((await buildOnce({}, { staffPin: undefined })).manifest.staffPinHash).toBe('');
  });

  it('makes a new version when it changes', async () => {
    const workspace = createWorkspace(PRIZES);
    await workspace.build();

    const result = await workspace.build({}, { staffPin: '9999' });

    expect(result).toMatchObject({ version: 2, changes: ['Changed the staff PIN'] });
  });
});

describe('the output directory', () => {
  it('gains one stage file when one act moves', async () => {
    const workspace = createWorkspace(createProgramme('20:00'));
    await workspace.build();
    const previousNames = workspace.listOutputFiles();

    await workspace.build(createProgramme('21:40'));

    const newNames = workspace.listOutputFiles().filter(name => !previousNames.includes(name));
    expect(newNames).toEqual([expect.stringMatching(/^events\.[0-9a-f]{12}\.json$/)]);
  });

  it("keeps the files of ten earlier versions, and files that are not the tool's", async () => {
    const workspace = createWorkspace({ '../feed/index.html': '' });

    for (let minute = 10; minute < 25; minute += 1) {
      await workspace.build({ 'events.csv': createEventsCsv(`Owls,Main,Friday,20:${minute}`) });
    }

    const names = workspace.listOutputFiles();
    expect(names.filter(name => name.startsWith('events.'))).toHaveLength(11);
    expect(names).toContain('index.html');
  });

  it('has a damaged file replaced', async () => {
    const workspace = createWorkspace();
    const { manifest } = await workspace.build();

    const { feed } = await workspace.build({ [`../feed/${manifest.files[0].name}`]: 'damaged' });

    expect(feed.festival.name).toBe('Test Days');
  });
});

describe.each(['content.lock.json', 'manifest.json'])(
  'a build that stops at writing %s',
  fileName => {
    let workspace;
    let firstBuild;

    beforeEach(async () => {
      workspace = createWorkspace(createProgramme('20:00'));
      firstBuild = await workspace.build();
      const writeFile = writeFileAtomic.sync;
      const spy = jest.spyOn(writeFileAtomic, 'sync').mockImplementation((filePath, content) => {
        if (path.basename(filePath) === fileName) {
          throw new Error('Interrupted');
        }
        writeFile(filePath, content);
      });
      await expect(workspace.build(createProgramme('21:40'))).rejects.toThrow('Interrupted');
      spy.mockRestore();
    });

    it('leaves the previous feed whole', () => {
      const { outputDirectory } = workspace;

      expect(readFeed(outputDirectory, readManifest(outputDirectory)).feed).toEqual(
        firstBuild.feed,
      );
    });

    it('is completed by the next build', async () => {
      const { feed } = await workspace.build();

      expect(feed.events[0]).toMatchObject({
        id: firstBuild.feed.events[0].id,
        startsAt: '2027-05-21T21:40:00+02:00',
        changed: true,
      });
    });
  },
);
