import { LIMITS } from '../../../src/api/limits';
import { BRAND_COLORS } from '../../../src/theme/colors';
import { InputError } from '../diagnostics';
import { computeSha256 } from '../utils/computeSha256';
import { findEdgeColor } from './findEdgeColor';
import { createHashedFile, readHashedFile } from './hashedFiles';
import { SEED_DIRECTORY } from './seedDirectory';

const EVENT_IMAGE = { baseName: 'image', maxPixels: 800, quality: 78 };
const SITE_PLAN = { baseName: 'site-plan', maxPixels: LIMITS.sitePlanPixels, quality: 78 };

async function convertImage(sourceBytes, { baseName, maxPixels, quality }) {
  // Loaded on first use: most builds convert no image.
  const sharp = require('sharp');
  try {
    const image = sharp(sourceBytes, { autoOrient: true });
    const { format, autoOrient: sourceSize } = await image.metadata();
    // Vector artwork scales up without loss, but a plan keeps its own size for pixel positions.
    const isSitePlan = baseName === SITE_PLAN.baseName;
    const withoutEnlargement = format !== 'svg' || isSitePlan;
    const { data, info } = await image
      .resize({ width: maxPixels, height: maxPixels, fit: 'inside', withoutEnlargement })
      // Dark lines on a transparent background would vanish in the app's dark theme.
      .flatten({ background: BRAND_COLORS.white })
      .webp({ quality })
      .toBuffer({ resolveWithObject: true });
    const file = createHashedFile(baseName, 'webp', data);
    const size = { width: info.width, height: info.height };
    const { width: sourceWidth, height: sourceHeight } = sourceSize;
    const edgeColor = isSitePlan ? await findEdgeColor(sharp(data)) : undefined;
    return { file, conversion: { name: file.name, ...size, sourceWidth, sourceHeight, edgeColor } };
  } catch (error) {
    const [cause] = error.message.split('\n');
    throw new InputError(`Not a readable image (${cause}). Save it as PNG, JPEG, WebP or SVG.`);
  }
}

/**
 * Converts source images to WebP in memory. An image is converted once: if `previousConversions`
 * knows its source hash, the result is read from `outputDirectory` or the app's seed. With
 * `isDryRun`, such an image needs no file at all.
 */
export function createImageStore({ previousConversions = {}, outputDirectory, isDryRun = false }) {
  const conversions = new Map();
  const files = new Map();
  const readPublishedFile = name =>
    (outputDirectory && readHashedFile(outputDirectory, name)) ??
    readHashedFile(SEED_DIRECTORY, name);

  async function addImage(sourceBytes, preset) {
    const key = `${preset.baseName}:${computeSha256(sourceBytes)}`;
    const previous = previousConversions[key];
    const publishedFile = previous && readPublishedFile(previous.name);
    const { file, conversion } =
      publishedFile || (previous && isDryRun)
        ? { file: publishedFile, conversion: previous }
        : await convertImage(sourceBytes, preset);
    conversions.set(key, conversion);
    files.set(conversion.name, file);
    return conversion;
  }

  return {
    addEventImage: sourceBytes => addImage(sourceBytes, EVENT_IMAGE),
    addSitePlan: sourceBytes => addImage(sourceBytes, SITE_PLAN),
    getFile: name => files.get(name),
    getConversions: () => Object.fromEntries([...conversions].sort()),

    /** Returns `name` if that earlier image is still available, else undefined. */
    keepPublishedImage(name) {
      const file = name && (files.get(name) ?? readPublishedFile(name));
      if (!file) {
        return undefined;
      }
      files.set(name, file);
      return name;
    },
  };
}
