import { once } from 'node:events';
import net from 'node:net';
import type { LocalNetwork } from '../../src/services/interfaces/LocalNetwork';
import { Emitter } from '../fakes/Emitter';

/** Real sockets, on the loopback address in place of a Wi-Fi address. */
export class NodeLocalNetwork implements LocalNetwork {
  isPermissionGranted = true;
  private address: string | null = '127.0.0.1';
  private readonly addressChanges = new Emitter<string | null>();
  private readonly servers = new Set<net.Server>();

  requestPermission = async () => this.isPermissionGranted;

  addAddressListener = (listener: (address: string | null) => void) => {
    listener(this.address);
    return this.addressChanges.addListener(listener);
  };

  setConnected(isConnected: boolean): void {
    this.address = isConnected ? '127.0.0.1' : null;
    this.addressChanges.emit(this.address);
  }

  startTcpServer: LocalNetwork['startTcpServer'] = async (address, port, acceptConnection) => {
    const server = net.createServer({ pauseOnConnect: true }, async socket => {
      const closed = new Promise(resolve => socket.on('close', resolve));
      socket.on('error', () => socket.destroy());
      // In the preview, acceptConnection runs in the browser and its result is a promise.
      const listener = await acceptConnection({
        write: bytes => void socket.write(bytes),
        pause: () => void socket.pause(),
        resume: () => void socket.resume(),
        end: () => void socket.end(),
        destroy: () => void socket.destroy(),
      });
      closed.then(() => listener.onClose());
      socket.on('data', bytes => listener.onData(bytes)).resume();
    });
    await once(server.listen(port, address), 'listening');
    this.servers.add(server);
    return {
      port: (server.address() as net.AddressInfo).port,
      close: async () => void server.close(),
    };
  };

  close(): void {
    this.servers.forEach(server => server.close());
  }
}
