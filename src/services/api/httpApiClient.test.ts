import { createServer } from 'node:http';
import { QuotaExceededError } from './ApiClient';
import { createHttpApiClient } from './httpApiClient';

const REQUEST = { installId: 'id', items: ['marker one', 'marker two'] };
const FIRST_RESULT = { index: 0, bucket: 'today', typeName: 'Work' };
const SECOND_RESULT = { index: 1, bucket: 'later', typeName: 'Other' };

let server;

async function createClientForResponse(status, body) {
  server = createServer((_request, response) =>
    response
      .writeHead(status, { Connection: 'close' })
      .end(JSON.stringify(body)),
  );
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return createHttpApiClient({
    baseURL: `http://127.0.0.1:${server.address().port}`,
  });
}

function sendSortRequest(client) {
  return client.sortItems(REQUEST, new AbortController().signal);
}

afterEach(() => new Promise(resolve => server.close(resolve)));

test('sortItems returns the results in item order', async () => {
  const client = await createClientForResponse(200, {
    results: [SECOND_RESULT, FIRST_RESULT],
  });

  expect(await sendSortRequest(client)).toEqual([FIRST_RESULT, SECOND_RESULT]);
});

test.each([
  ['null', null],
  ['a string', '<html>'],
  ['a missing index', { results: [FIRST_RESULT, null] }],
  [
    'an unknown bucket',
    { results: [FIRST_RESULT, { ...SECOND_RESULT, bucket: 'never' }] },
  ],
  [
    'an unknown typeName',
    { results: [FIRST_RESULT, { ...SECOND_RESULT, typeName: 'constructor' }] },
  ],
])('sortItems rejects a response with %s', async (_name, body) => {
  const client = await createClientForResponse(200, body);

  await expect(sendSortRequest(client)).rejects.toThrow(
    'no valid result for index',
  );
});

test('sortItems rejects status 429 with QuotaExceededError', async () => {
  const client = await createClientForResponse(429, {});

  await expect(sendSortRequest(client)).rejects.toBeInstanceOf(
    QuotaExceededError,
  );
});

test('a sortItems error does not contain task text', async () => {
  const client = await createClientForResponse(500, {});

  const error = await sendSortRequest(client).catch(reason => reason);

  expect(`${error} ${JSON.stringify(error)}`).not.toContain('marker');
});

test('getLatestVersion rejects a malformed response', async () => {
  const client = await createClientForResponse(200, { latest: 2 });

  await expect(client.getLatestVersion()).rejects.toThrow(
    'no string field "latest"',
  );
});
