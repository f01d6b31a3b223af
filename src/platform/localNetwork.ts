import type { SystemCalls } from '@pitchloom/system';
import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import TcpSockets from 'react-native-tcp-socket';
import type { LocalNetwork } from '../services/interfaces/LocalNetwork';
import { adaptTcpSocket } from './tcpConnection';

/** NetInfo reports this address while the Wi-Fi network has not assigned one. */
const UNASSIGNED_ADDRESS = '0.0.0.0';

// By default NetInfo polls a Google server on iOS to test for internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });

function getWifiAddress(state: NetInfoState): string | null {
  const address = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  return address && address !== UNASSIGNED_ADDRESS ? address : null;
}

export function createLocalNetwork(systemCalls: SystemCalls): LocalNetwork {
  return {
    requestPermission: () => systemCalls.requestLocalNetworkPermission(),

    addAddressListener(listener) {
      // NetInfo also reports changes of signal strength.
      let previousAddress: string | null | undefined;
      return NetInfo.addEventListener(state => {
        const address = getWifiAddress(state);
        if (address !== previousAddress) {
          previousAddress = address;
          listener(address);
        }
      });
    },

    startTcpServer: (address, port, acceptConnection) =>
      new Promise((resolve, reject) => {
        // With `allowHalfOpen`, `adaptTcpSocket` decides when a socket closes.
        const server = TcpSockets.createServer({ allowHalfOpen: true }, socket =>
          adaptTcpSocket(socket, acceptConnection),
        );
        server.on('error', reject);
        server.listen({ host: address, port, reuseAddress: true }, () =>
          resolve({
            port: server.address()?.port ?? port,
            // The library's own callback waits for every connection, which the caller may keep.
            async close() {
              if (server.listening) {
                server.close();
              }
            },
          }),
        );
      }),
  };
}
