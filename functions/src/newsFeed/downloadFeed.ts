import { decodeBuffer } from 'encoding-sniffer';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const MAX_BYTE_COUNT = 5_000_000;

const REQUEST_HEADERS = {
  accept: 'application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.5',
};

/** Counts decompressed bytes as they arrive, because Content-Length can be absent or compressed. */
async function readBody(body: ReadableStream<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_BYTE_COUNT) {
      throw new RangeError(`feed body must be at most ${MAX_BYTE_COUNT} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns the decoded body. `timeoutMs` covers the whole download, not only the headers. */
export async function downloadFeed(url: string, timeoutMs = DOWNLOAD_TIMEOUT_MS): Promise<string> {
  const response = await fetch(url, {
    headers: REQUEST_HEADERS,
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok || !response.body) {
    throw new Error(`feed request failed with status ${response.status}`);
  }
  const charset = response.headers.get('content-type')?.match(/charset="?([\w-]+)/i)?.[1];
  return decodeBuffer(await readBody(response.body), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
}
