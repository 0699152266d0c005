import fs from 'node:fs';
import { createCsv, createEventsCsv, createWorkspace } from './testing/createWorkspace';
import { runCommand } from './testing/runCommand';

it('validate summarizes the source and writes nothing', () => {
  const { sourceDirectory } = createWorkspace();

  expect(runCommand(['validate', sourceDirectory])).toMatchObject({
    status: 0,
    stdout: 'Valid: 1 event, 1 stage, 0 places, 0 stations, 0 prizes.\n',
  });
  expect(fs.readdirSync(sourceDirectory)).toEqual(['events.csv', 'festival.json']);
});

it('validate exits with status 1 on an error', () => {
  const { sourceDirectory } = createWorkspace({
    'events.csv': createEventsCsv('Owls,Main,Friday,late'),
  });

  expect(runCommand(['validate', sourceDirectory])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('events.csv, row 2, column "time", value "late"'),
  });
});

it('build reads STAFF_PIN and prints the changes', async () => {
  const workspace = createWorkspace({ 'prizes.csv': createCsv('name,cost,stock', 'Cup,40,10') });
  const { sourceDirectory, outputDirectory } = workspace;
  await workspace.build({}, { staffPin: '0420' });
  workspace.writeSource({ 'events.csv': createEventsCsv('Neon Owls,Main,Friday,21:40 - 22:40') });

  const { stdout } = runCommand(['build', sourceDirectory, '--output-directory', outputDirectory], {
    STAFF_PIN: '0420',
  });

  expect(stdout.split('\n')).toEqual([
    'Changes:',
    '  Moved "Neon Owls" from Fri 21 May 20:00, Main to Fri 21 May 21:40, Main',
    '',
    `Built version 2 in ${outputDirectory}: 1 event, 1 stage, 0 places, 0 stations, 1 prize.`,
    '',
  ]);
});
