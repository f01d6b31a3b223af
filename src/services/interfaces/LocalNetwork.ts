import type { Unsubscribe } from './Unsubscribe';

export interface TcpConnection {
  write(bytes: Uint8Array): void;
  /** Stops reading. Data that was already read may still arrive. */
  pause(): void;
  resume(): void;
  /** Closes after the pending writes. */
  end(): void;
  destroy(): void;
}

export interface TcpConnectionListener {
  onData(bytes: Uint8Array): void;
  /** Called once, also after an error. */
  onClose(): void;
}

export interface TcpServer {
  readonly port: number;
  close(): Promise<void>;
}

export interface LocalNetwork {
  /** Resolves to true when the app may accept connections from the local network. */
  requestPermission(): Promise<boolean>;
  /** `listener` receives the Wi-Fi IPv4 address, or null off Wi-Fi: at once, and on each change. */
  addAddressListener(listener: (address: string | null) => void): Unsubscribe;
  /** A `port` of 0 selects a free port. Rejects when `port` is in use. */
  startTcpServer(
    address: string,
    port: number,
    acceptConnection: (connection: TcpConnection) => TcpConnectionListener,
  ): Promise<TcpServer>;
}
