import TcpSockets from 'react-native-tcp-socket';
import { CONNECT_TIMEOUT_MS } from './openGatewayStream';
import type { TcpClient } from './TcpClient';

/** Relies on the library's patch in patches/, which docs/ship-data.md explains. */
export const deviceTcp: TcpClient = {
  createConnection: (address, onConnect) =>
    TcpSockets.createConnection(
      // Android's default network is cellular while the Wi-Fi has no internet.
      { ...address, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS },
      onConnect,
    ),
};
