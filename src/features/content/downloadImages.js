import { createFeedClient } from '../../api/feedClient';
import { createContentFileStore } from './contentFileStore';
import { imageDownloaded, selectContent, selectImageSource } from './contentSlice';

/** The distinct images that `content` names: the site plan, then event images by start. */
export function getImagePaths({ siteMap, events }) {
  const imagePaths = new Set([siteMap?.imagePath, ...events.map(event => event.imagePath)]);
  return [...imagePaths].filter(Boolean);
}

async function downloadImage(services, festivalId, imagePath) {
  const { bytes, contentType } = await createFeedClient(services).fetchFile(imagePath);
  if (contentType.startsWith('text/')) {
    throw new Error(`Expected an image for "${imagePath}", received ${contentType}`);
  }
  return createContentFileStore(services).saveImage(festivalId, imagePath, bytes);
}

/** Downloads the images that are not on the phone yet. The next sync retries what is left. */
export const downloadImages = () => (dispatch, getState, services) =>
  services.runSerially('content/downloadImages', async () => {
    const content = selectContent(getState());
    const isContentCurrent = () => selectContent(getState()) === content;

    for (const imagePath of getImagePaths(content)) {
      if (!isContentCurrent() || selectImageSource(getState(), imagePath)) {
        continue;
      }
      try {
        const imageSource = await downloadImage(services, content.festival.id, imagePath);
        if (selectContent(getState()).festival.id === content.festival.id) {
          dispatch(imageDownloaded({ imagePath, imageSource }));
        }
      } catch (error) {
        // An HTTP status concerns one image; any other failure would repeat for the rest.
        if (!error.status) {
          return;
        }
      }
    }
  });
