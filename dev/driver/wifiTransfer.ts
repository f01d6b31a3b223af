import { WifiTransfer, type ServerState } from '../../src/services/wifi/WifiTransfer';
import type { NodeServices } from '../host/createNodeServices';
import type { NodeLocalNetwork } from '../host/NodeLocalNetwork';

/** Replaces the app's fixed port, so that parallel runs never reach each other's server. */
export function listenOnFreePorts(localNetwork: NodeLocalNetwork): void {
  const { startTcpServer } = localNetwork;
  localNetwork.startTcpServer = (address, _port, accept) => startTcpServer(address, 0, accept);
}

/** Resolves to the server's state after its next start or stop. */
export function waitForRestart({ store }: WifiTransfer): Promise<ServerState> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(state => {
      unsubscribe();
      resolve(state);
    });
  });
}

/** Opens a transfer without its screen. `host` is empty if the server did not start. */
export async function openWifiTransfer(services: NodeServices) {
  listenOnFreePorts(services.localNetwork);
  const transfer = new WifiTransfer(services);
  transfer.openTransfer();
  const state = await waitForRestart(transfer);
  const host = state.status === 'listening' ? state.host : '';
  return { transfer, host, code: transfer.accessCode.store.getState().code };
}
