import { createFeedClient } from '../../api/feedClient';
import { createContentFileStore } from './contentFileStore';
import {
  imageDownloaded,
  selectContent,
  selectFestivalId,
  selectImageSource,
} from './contentSlice';

// One image can be too large to arrive in time; several failures mean the network or the disk.
const MAX_FAILURE_COUNT = 3;

/** The distinct images that `content` names: the site plan, then event images by start. */
export function getImagePaths({ siteMap, events }) {
  const imagePaths = new Set([siteMap?.imagePath, ...events.map(event => event.imagePath)]);
  return [...imagePaths].filter(Boolean);
}

const downloadImage = imagePath => async (dispatch, getState, services) => {
  const festivalId = selectFestivalId(getState());
  const bytes = await createFeedClient(services).fetchImage(imagePath);
  const imageSource = await createContentFileStore(services).saveImage(
    festivalId,
    imagePath,
    bytes,
  );
  if (selectFestivalId(getState()) === festivalId) {
    dispatch(imageDownloaded({ imagePath, imageSource }));
  }
};

/** Downloads the images that are not on the phone yet. The next sync retries what is left. */
export const downloadImages =
  () =>
  (dispatch, getState, { runCoalesced }) =>
    runCoalesced('content/downloadImages', async () => {
      const content = selectContent(getState());
      let failureCount = 0;

      for (const imagePath of getImagePaths(content)) {
        if (selectContent(getState()) !== content || failureCount === MAX_FAILURE_COUNT) {
          return;
        }
        if (!selectImageSource(getState(), imagePath)) {
          await dispatch(downloadImage(imagePath)).catch(error => {
            // A refusal by the server concerns that image only.
            failureCount += error.status ? 0 : 1;
          });
        }
      }
    });
