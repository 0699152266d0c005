import axios from 'axios';
import { FAULTS } from '../../test/fakeFeedServer';
import { createTestPhone } from '../../test/helpers/testPhone';
import { createFeedClient } from './feedClient';

async function createClient() {
  const phone = await createTestPhone();
  return { ...phone, client: createFeedClient(phone.services) };
}

afterEach(() => jest.restoreAllMocks());

describe('fetchManifest', () => {
  test('resolves to null for the current ETag', async () => {
    const { client } = await createClient();
    const { etag } = await client.fetchManifest(null);

    expect(await client.fetchManifest(etag)).toBeNull();
  });

  test('rejects a 304 that it did not ask for', async () => {
    const { client, server } = await createClient();
    server.setFault(FAULTS.status(304));

    await expect(client.fetchManifest(null)).rejects.toThrow('status code 304');
  });

  test('uses a new URL each time, so no HTTP cache answers', async () => {
    const { client, server, services } = await createClient();

    await client.fetchManifest(null);
    services.clock.advance(1);
    await client.fetchManifest(null);

    expect(server.requests.map(request => request.url)).toEqual([
      '/manifest.json?t=1810923300000',
      '/manifest.json?t=1810923300001',
    ]);
  });
});

describe('fetchFile', () => {
  test('resolves to the exact bytes', async () => {
    const { client, publishFile } = await createClient();
    publishFile('plan.png', Uint8Array.of(0xef, 0xbb, 0xbf, 0, 255));

    const bytes = await client.fetchFile({ name: 'plan.png', hash: 'abc' });

    expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0, 255]);
  });

  test('puts the hash in the URL, so a cached copy of another version does not answer', async () => {
    const { client, server } = await createClient();

    await client.fetchFile({ name: 'events.json', hash: 'abc' });

    expect(server.requests[0].url).toBe('/events.json?hash=abc');
  });

  test('stops at once when Content-Length is past the limit', async () => {
    const { client, server } = await createClient();
    server.setFault(({ response }) =>
      response.writeHead(200, { 'Content-Length': 1_000_000_000 }).write('x'),
    );

    await expect(client.fetchFile({ name: 'events.json', hash: 'abc' })).rejects.toThrow(
      'File "events.json": fileBytes is 1000000000, the limit is 8388608',
    );
  });
});

test('fetchImage rejects with the status of a refusal', async () => {
  const { client } = await createClient();

  await expect(client.fetchImage('missing.png')).rejects.toMatchObject({ status: 404 });
});

test('requests opt out of the cookies that React Native sends by default', async () => {
  const { client, server } = await createClient();
  const dispatchRequest = jest.spyOn(axios.Axios.prototype, 'request');

  await client.fetchManifest(null);

  expect(dispatchRequest.mock.contexts[0].defaults.withCredentials).toBe(false);
  expect(server.requests[0].headers.cookie).toBeUndefined();
});
