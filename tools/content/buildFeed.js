import { isDeepStrictEqual } from 'node:util';
import { validateManifest } from '../../src/api/validateFeed';
import { toTimestamp } from '../../src/utils/timestamps';
import { compileFeed } from './compileFeed';
import {
  deleteExpiredFiles,
  listMissingFiles,
  listRetiredFiles,
  writeFeedFiles,
  writeManifest,
} from './feed/outputDirectory';
import { advanceLock, getArchivedLockFileName, writeLockFile } from './records/lockFile';
import { computeSha256 } from './utils/computeSha256';

function checkStaffPin(staffPin, source, diagnostics) {
  if (source.prizes.length > 0 && !/^\d{4}$/.test(staffPin ?? '')) {
    // The value is left out of the message, which may end up in a log.
    diagnostics.addError({
      file: 'STAFF_PIN',
      message: 'Prizes need a staff PIN. Set this environment variable to exactly 4 digits.',
    });
  }
}

function isPublished(content, outputManifest) {
  return Object.keys(content).every(field =>
    isDeepStrictEqual(outputManifest?.[field], content[field]),
  );
}

/**
 * Builds `sourceDirectory` into the static feed in `outputDirectory` and updates the lock file.
 * Resolves to `{version, isUnchanged, summary, changes, warnings, skippedRows}`, the last three
 * being lists of sentences. On any error in the source it rejects and writes nothing.
 */
export async function buildFeed({ staffPin, ...options }) {
  const { sourceDirectory, outputDirectory } = options;
  const { feed, manifestFiles, eventImageFiles, lock, storedLock, outputManifest, report } =
    await compileFeed({
      ...options,
      checkSource: (source, diagnostics) => checkStaffPin(staffPin, source, diagnostics),
    });

  const content = {
    festivalId: lock.festivalId,
    staffPinHash: feed.prizes.length > 0 ? computeSha256(staffPin) : '',
    files: manifestFiles.map(({ name, hash }) => ({ name, hash })),
  };
  const files = [...manifestFiles, ...eventImageFiles];
  const missingFiles = listMissingFiles(outputDirectory, files);
  const latestVersion = Math.max(storedLock?.version ?? 0, outputManifest?.version ?? 0);
  const isUnchanged =
    missingFiles.length === 0 &&
    outputManifest?.version === latestVersion &&
    isPublished(content, outputManifest);
  const version = isUnchanged ? latestVersion : latestVersion + 1;
  const manifest = { version, updatedAt: toTimestamp(Date.now()), ...content };
  validateManifest(manifest);
  const retiredFiles = listRetiredFiles(outputDirectory, files, lock.retiredFiles, version);

  // Each write is atomic. In this order, a kill never publishes a missing file or an unsaved secret.
  await writeFeedFiles(outputDirectory, missingFiles);
  if (storedLock && storedLock.festivalId !== lock.festivalId) {
    writeLockFile(sourceDirectory, storedLock, getArchivedLockFileName(storedLock.festivalId));
  }
  const nextLock = advanceLock(lock, feed, version);
  writeLockFile(sourceDirectory, isUnchanged ? nextLock : { ...nextLock, retiredFiles });
  if (!isUnchanged) {
    writeManifest(outputDirectory, manifest);
    deleteExpiredFiles(outputDirectory, retiredFiles, version);
  }

  const previousPinHash = outputManifest?.staffPinHash;
  const hasNewPin =
    previousPinHash && content.staffPinHash && previousPinHash !== content.staffPinHash;
  const changes = hasNewPin ? [...report.changes, 'Changed the staff PIN'] : report.changes;
  return { ...report, changes, version, isUnchanged };
}
