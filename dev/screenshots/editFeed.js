import { getDocumentKind } from '../../src/api/feedFiles';
import { computeSha256 } from '../fakes/fakeCrypto';

/**
 * Publishes a later version of the sample feed to one page only. `editsByKind` maps a file kind to a
 * function from each such file's value to its new value, or to null to leave the file out.
 */
export async function editFeed(page, url, editsByKind) {
  const fetchJson = async name => (await fetch(`${url}feed/${name}`)).json();
  const manifest = await fetchJson('manifest.json');
  const files = [];

  for (const file of manifest.files) {
    const edit = editsByKind[getDocumentKind(file.name)];
    const value = edit && edit(await fetchJson(file.name));
    if (!edit) {
      files.push(file);
    } else if (value !== null) {
      const body = JSON.stringify(value);
      files.push({ name: file.name, hash: computeSha256(body) });
      await page.route(`**/feed/${file.name}*`, route => route.fulfill({ body }));
    }
  }
  const json = { ...manifest, version: manifest.version + 1, files };
  await page.route('**/feed/manifest.json*', route => route.fulfill({ json }));
}
