import sharp from 'sharp';
import { LIMITS } from '../../../src/api/limits';
import { BRAND_COLORS } from '../../../src/theme/colors';
import { InputError } from '../diagnostics';
import { computeSha256 } from '../utils/computeSha256';
import { createHashedFile, readHashedFile } from './hashedFiles';

const EVENT_IMAGE = { baseName: 'image', maxPixels: 800, webpOptions: { quality: 78 } };
const SITE_PLAN = {
  baseName: 'site-plan',
  maxPixels: LIMITS.sitePlanPixels,
  webpOptions: { quality: 82, smartSubsample: true },
};

async function convertImage(sourceBytes, { baseName, maxPixels, webpOptions }) {
  try {
    const image = sharp(sourceBytes, { autoOrient: true });
    const { format, autoOrient: sourceSize } = await image.metadata();
    // Vector artwork scales up without loss, but a plan keeps its own size for pixel positions.
    const withoutEnlargement = format !== 'svg' || baseName === SITE_PLAN.baseName;
    const { data, info } = await image
      .resize({ width: maxPixels, height: maxPixels, fit: 'inside', withoutEnlargement })
      // Dark lines on a transparent background would vanish in the app's dark theme.
      .flatten({ background: BRAND_COLORS.white })
      .webp(webpOptions)
      .toBuffer({ resolveWithObject: true });
    const file = createHashedFile(baseName, 'webp', data);
    const size = { width: info.width, height: info.height };
    const { width: sourceWidth, height: sourceHeight } = sourceSize;
    return { file, conversion: { name: file.name, ...size, sourceWidth, sourceHeight } };
  } catch (error) {
    const [cause] = error.message.split('\n');
    throw new InputError(`Not a readable image (${cause}). Save it as PNG, JPEG, WebP or SVG.`);
  }
}

/**
 * Converts source images to WebP in memory. An image is converted once: if `previousConversions`
 * knows its source hash and `outputDirectory` still holds the result, that file is reused.
 */
export function createImageStore({ previousConversions = {}, outputDirectory }) {
  const conversions = new Map();
  const files = new Map();
  const readPublishedFile = name =>
    outputDirectory && name && readHashedFile(outputDirectory, name);

  async function addImage(sourceBytes, preset) {
    const key = `${preset.baseName}:${computeSha256(sourceBytes)}`;
    const publishedFile = readPublishedFile(previousConversions[key]?.name);
    const { file, conversion } = publishedFile
      ? { file: publishedFile, conversion: previousConversions[key] }
      : await convertImage(sourceBytes, preset);
    conversions.set(key, conversion);
    files.set(file.name, file);
    return conversion;
  }

  return {
    addEventImage: sourceBytes => addImage(sourceBytes, EVENT_IMAGE),
    addSitePlan: sourceBytes => addImage(sourceBytes, SITE_PLAN),
    getFile: name => files.get(name),
    getConversions: () => Object.fromEntries([...conversions].sort()),

    /** Returns `name` if that earlier image is still available, else undefined. */
    keepPublishedImage(name) {
      const file = files.get(name) ?? readPublishedFile(name);
      if (!file) {
        return undefined;
      }
      files.set(name, file);
      return name;
    },
  };
}
