import { createStore } from 'zustand/vanilla';
import { logFailure } from '../diagnosticLog';
import type { TcpServer } from '../interfaces/LocalNetwork';
import type { Services } from '../interfaces/Services';
import type { Unsubscribe } from '../interfaces/Unsubscribe';
import { AccessCode } from './AccessCode';
import { createRequestHandler } from './createRequestHandler';
import { startHttpServer } from './http/startHttpServer';
import { UploadStore } from './UploadStore';

export type ServerState =
  | { status: 'stopped' | 'offline' | 'denied' | 'failed' }
  /** `host` is the address and port, as in `192.0.2.14:8080`. */
  | { status: 'listening'; host: string };

type TransferServices = Pick<Services, 'device' | 'engine' | 'files' | 'localNetwork'>;

const PREFERRED_PORT = 8080;
const ANY_FREE_PORT = 0;

/**
 * One visit to the Wi-Fi screen. The server listens only in the foreground, on Wi-Fi and with
 * permission; the code and the received files outlast its restarts.
 */
export class WifiTransfer {
  readonly store = createStore<ServerState>(() => ({ status: 'stopped' }));
  readonly accessCode: AccessCode;
  readonly uploads: UploadStore;

  private address: string | null = null;
  private isActive = false;
  /** Android's prompt backgrounds the app, so asking on every return would never end. */
  private isPermissionDenied = false;
  private port = PREFERRED_PORT;
  private server: TcpServer | undefined;
  private lastRestart = Promise.resolve();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly services: TransferServices) {
    this.accessCode = new AccessCode(services.device);
    this.uploads = new UploadStore(services);
  }

  openTransfer(): void {
    const { device, localNetwork } = this.services;
    this.isActive = true;
    this.subscriptions = [
      device.addForegroundListener(isForeground => {
        this.isActive = isForeground;
        this.restartServer();
      }),
      localNetwork.addAddressListener(address => {
        this.address = address;
        this.restartServer();
      }),
    ];
  }

  /** Stops the server and deletes the files that were not imported. */
  async closeTransfer(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.isActive = false;
    await this.restartServer();
    await this.uploads.deleteAllUploads().catch(error => logFailure('deleteAllUploads', error));
  }

  retryStart(): Promise<void> {
    this.isPermissionDenied = false;
    return this.restartServer();
  }

  /** The permission is checked again when the user returns. */
  openPermissionSettings(): Promise<void> {
    this.isPermissionDenied = false;
    return this.services.device.openAppSettings();
  }

  /** Stops the server, and starts it if the conditions allow. Restarts run one at a time. */
  private restartServer(): Promise<void> {
    this.lastRestart = this.lastRestart.then(async () => {
      try {
        await this.server?.close();
        this.server = undefined;
        this.store.setState(await this.startServer(), true);
      } catch (error) {
        logFailure('startWifiServer', error);
        this.store.setState({ status: 'failed' }, true);
      }
    });
    return this.lastRestart;
  }

  private async startServer(): Promise<ServerState> {
    const { files, localNetwork } = this.services;
    const { address } = this;
    if (!this.isActive) return { status: 'stopped' };
    if (!address) return { status: 'offline' };
    this.isPermissionDenied ||= !(await localNetwork.requestPermission());
    if (this.isPermissionDenied) return { status: 'denied' };
    if (!this.accessCode.store.getState().code) await this.accessCode.renewCode();

    const handleRequest = createRequestHandler(files, this.accessCode, this.uploads);
    const listen = (port: number) =>
      startHttpServer(localNetwork, { address, port, handleRequest });
    this.server = await listen(this.port).catch(() => listen(ANY_FREE_PORT));
    // An open upload page keeps working after a restart on the same port.
    this.port = this.server.port;
    return { status: 'listening', host: `${address}:${this.port}` };
  }
}
