import type {
  LocalNetwork,
  TcpConnection,
  TcpConnectionListener,
  TcpServer,
} from '../../interfaces/LocalNetwork';
import { HttpConnection } from './HttpConnection';
import type { RequestHandler } from './messages';

/** A browser opens up to six connections to a host. */
export const MAX_CONNECTION_COUNT = 16;
const STALL_TIMEOUT_MS = 15000;

export interface HttpServerOptions {
  address: string;
  port: number;
  handleRequest: RequestHandler;
  stallTimeoutMs?: number;
}

/** The server's `close` drops every connection, and resolves once their handlers have returned. */
export async function startHttpServer(
  localNetwork: Pick<LocalNetwork, 'startTcpServer'>,
  { address, port, handleRequest, stallTimeoutMs = STALL_TIMEOUT_MS }: HttpServerOptions,
): Promise<TcpServer> {
  const connections = new Set<HttpConnection>();
  let isClosed = false;

  function acceptConnection(socket: TcpConnection): TcpConnectionListener {
    const connection = new HttpConnection(socket, { handleRequest, stallTimeoutMs });
    if (isClosed || connections.size >= MAX_CONNECTION_COUNT) {
      connection.destroy();
    } else {
      connections.add(connection);
      connection.finished.then(() => connections.delete(connection));
    }
    return { onData: connection.onData, onClose: connection.onClose };
  }

  const server = await localNetwork.startTcpServer(address, port, acceptConnection);
  return {
    port: server.port,
    async close() {
      isClosed = true;
      connections.forEach(connection => connection.destroy());
      const handlers = Array.from(connections, connection => connection.finished);
      await Promise.all([server.close(), ...handlers]);
    },
  };
}
