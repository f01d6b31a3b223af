import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

const servers: http.Server[] = [];

afterEach(() => servers.splice(0).forEach(server => server.close().closeAllConnections()));

/** Starts a feedback endpoint on loopback that lasts for one test. */
export async function startFeedbackServer() {
  const endpoint = {
    url: '',
    /** `unreachable` drops a request unread, and `response-lost` drops it after reading. */
    behavior: 'accepting' as 'accepting' | 'failing' | 'unreachable' | 'response-lost',
    messages: [] as unknown[],
    idempotencyKeys: [] as unknown[],
  };
  const server = http.createServer(async (request, response) => {
    const { behavior } = endpoint;
    if (behavior === 'failing') return response.writeHead(500).end();
    if (behavior === 'unreachable') return response.destroy();
    endpoint.messages.push(await json(request));
    endpoint.idempotencyKeys.push(request.headers['idempotency-key']);
    return behavior === 'accepting' ? response.writeHead(204).end() : response.destroy();
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  endpoint.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/feedback`;
  return endpoint;
}
