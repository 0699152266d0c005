import { createFeedClient } from '../../api/feedClient';
import { toTimestamp } from '../../utils/timestamps';
import { createContentFileStore } from './contentFileStore';
import {
  selectIsConnected,
  selectSnapshot,
  snapshotLoaded,
  syncFailed,
  syncProgressed,
  syncSucceeded,
} from './contentSlice';
import { downloadImages, getImagePaths } from './downloadImages';
import { downloadSnapshot } from './downloadSnapshot';
import { areManifestsEqual, isOlderVersion, resolveManifest } from './manifestRules';

const applyRemoteManifest = () => async (dispatch, getState, services) => {
  const current = selectSnapshot(getState());
  const remote = await createFeedClient(services).fetchManifest(
    current.isStoredWhole ? current.etag : null,
  );
  const manifest = remote && resolveManifest(remote.manifest, services.seed.manifest);
  if (!manifest || isOlderVersion(manifest, current.content.manifest)) {
    return false;
  }

  const isUnchanged = areManifestsEqual(manifest, current.content.manifest);
  if (isUnchanged && current.isStoredWhole && remote.etag === current.etag) {
    return false;
  }

  const snapshot = await downloadSnapshot(services, {
    manifest,
    etag: remote.etag,
    currentDocuments: current.documents,
    onProgress: progress => isUnchanged || dispatch(syncProgressed(progress)),
  });
  // Keeping the content object of an unchanged manifest avoids re-rendering every screen.
  const content = isUnchanged ? current.content : snapshot.content;
  dispatch(snapshotLoaded(Object.freeze({ ...snapshot, content })));

  // A failed cleanup leaves only unused files, which the next swap deletes.
  await createContentFileStore(services)
    .deleteUnusedFiles(manifest, getImagePaths(content))
    .catch(() => null);
  return !isUnchanged;
};

/** Resolves to 'updated', 'unchanged', 'offline' or 'failed'. One sync runs at a time. */
export const syncContent =
  () =>
  (dispatch, getState, { clock, runCoalesced }) =>
    runCoalesced('content/sync', async () => {
      if (!selectIsConnected(getState())) {
        return 'offline';
      }
      try {
        const isUpdated = await dispatch(applyRemoteManifest());
        dispatch(syncSucceeded({ syncedAt: toTimestamp(clock.now()) }));
        dispatch(downloadImages());
        return isUpdated ? 'updated' : 'unchanged';
      } catch (error) {
        dispatch(syncFailed(error.message));
        return 'failed';
      }
    });
