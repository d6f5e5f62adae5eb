import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

import { NEWS_FEED_PATH, newsFeedSchema } from '@emmaus/contracts/newsFeed';

import { startNewsFeedServer } from '../../dev/newsFeed/newsFeedServer';
import { downloadFeed } from '../../functions/src/newsFeed/downloadFeed';
import { refreshNewsFeed } from '../../functions/src/newsFeed/refreshNewsFeed';
import { admin, readDocument } from '../support/admin';
import { testPorts } from '../support/ports';

const RSS = '<rss><channel><title>A</title><item><title>Oração</title></item></channel></rss>';
const LAST_GOOD_COPY = { accountName: 'Last good copy', items: [] };

let server: Server;

async function serveFeed(writeResponse: (response: ServerResponse) => void): Promise<void> {
  server = createServer((_request, response) =>
    writeResponse(response.setHeader('connection', 'close')),
  );
  await once(server.listen(testPorts.newsFeed, '127.0.0.1'), 'listening');
}

async function runRefresh() {
  await refreshNewsFeed.run({ scheduleTime: new Date().toISOString() });
  return newsFeedSchema.parse(await readDocument(NEWS_FEED_PATH));
}

afterEach(async () => {
  server.close().closeAllConnections();
  await once(server, 'close');
});

describe('refreshNewsFeed', () => {
  it('stores the posts of the local feed as plain text', async () => {
    server = await startNewsFeedServer(testPorts.newsFeed);

    const { items } = await runRefresh();

    expect(items[2]?.text).toBe(
      'We are looking for volunteers who can:\n\n• check church listings\n• welcome new members\n• translate prayers into Portuguese',
    );
  });

  it.each([
    ['the HTTP charset', 'text/xml; charset="ISO-8859-1"', Buffer.from(RSS, 'latin1')],
    [
      'the XML declaration',
      'text/xml',
      Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${RSS}`, 'latin1'),
    ],
    ['UTF-8 by default', 'text/xml', Buffer.from(RSS)],
  ])('decodes with %s', async (_description, contentType, body) => {
    await serveFeed((response) => response.setHeader('content-type', contentType).end(body));

    expect((await runRefresh()).items[0]?.title).toBe('Oração');
  });

  it.each<[string, (response: ServerResponse) => void, string]>([
    ['status 500', (response) => response.writeHead(500).end(RSS), 'status 500'],
    ['a malformed body', (response) => response.end('<html></html>'), 'Unrecognized feed format'],
    ['a dropped connection', (response) => response.destroy(), 'fetch failed'],
    [
      'a body that decompresses past 5 MB',
      (response) =>
        response.setHeader('content-encoding', 'gzip').end(gzipSync(RSS.padEnd(5_000_001))),
      'at most 5000000 bytes',
    ],
  ])('keeps the last good copy after %s', async (_description, writeResponse, expectedMessage) => {
    await admin.firestore.doc(NEWS_FEED_PATH).set(LAST_GOOD_COPY);
    await serveFeed(writeResponse);

    await expect(runRefresh()).rejects.toThrow(expectedMessage);

    expect(await readDocument(NEWS_FEED_PATH)).toEqual(LAST_GOOD_COPY);
  });
});

describe('downloadFeed', () => {
  it('times out on a body that never ends', async () => {
    await serveFeed((response) => response.write('<rss>'));

    const download = downloadFeed(`http://127.0.0.1:${testPorts.newsFeed}/feed`, 200);

    await expect(download).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
