import { spawnPreview } from '../../dev/browser/spawnPreview';

export default async function startSharedPreview() {
  globalThis.preview = await spawnPreview();
  process.env.PREVIEW_URL = globalThis.preview.url;
}
