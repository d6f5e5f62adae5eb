import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { buildDemoFeed } from './demoFeed';

/** Stands in for the group's social media account, at `/feed` on loopback. */
export async function startNewsFeedServer(port: number): Promise<Server> {
  const feed = buildDemoFeed(Date.now());
  const server = createServer((request, response) => {
    // A pooled connection would outlive the server, and fail the next request to this port.
    response.setHeader('connection', 'close');
    if (request.url !== '/feed') return response.writeHead(404).end();
    response.writeHead(200, { 'content-type': 'application/rss+xml; charset=utf-8' }).end(feed);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
