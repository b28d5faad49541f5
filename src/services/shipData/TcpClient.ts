import type { GatewayAddress } from '../../domain/nmea/gatewayAddress';

/** The part of a socket that Node's `net` and `react-native-tcp-socket` have in common. */
export interface TcpSocket {
  setEncoding(encoding: 'latin1'): unknown;
  on(event: 'data', listener: (chunk: unknown) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'close', listener: () => void): unknown;
  destroy(): unknown;
}

/** The platform's TCP. The app uses it only through `ShipDataLink`, and never writes. */
export interface TcpClient {
  createConnection(address: GatewayAddress, onConnect: () => void): TcpSocket;
}
