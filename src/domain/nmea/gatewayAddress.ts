import { z } from 'zod';
import type { ParseResult } from '../parseResult';
import { normalizeDigits, removeDirectionalControls } from '../text/digits';

/** The port that IANA assigns to NMEA 0183. */
export const DEFAULT_PORT = 10110;

const MAX_TEXT_LENGTH = 300;
const ADDRESS_PATTERN = /^(?:([a-z]+):\/\/)?([^\s:/]+)(?:\s*[:\s]\s*([^\s:/]+))?\/?$/;

const portSchema = z.int().min(1).max(65_535);

export const gatewayAddressSchema = z.object({ host: z.string().min(1), port: portSchema });

export type GatewayAddress = z.infer<typeof gatewayAddressSchema>;

/** Usual factory settings, which a ship can have changed. */
export const GATEWAY_PRESETS: (GatewayAddress & { name: string })[] = [
  { name: 'Digital Yacht', host: '192.168.1.1', port: 2000 },
  { name: 'PredictWind DataHub', host: '10.10.10.1', port: 11102 },
  { name: 'Quark-elec', host: '192.168.1.100', port: 2000 },
  { name: 'ShipModul MiniPlex', host: '10.0.0.1', port: DEFAULT_PORT },
  { name: 'Vesper', host: '192.168.15.1', port: 39150 },
  { name: 'Yacht Devices', host: '192.168.4.1', port: 1456 },
];

export function formatGatewayAddress({ host, port }: GatewayAddress): string {
  return `${host}:${port}`;
}

/** Reads an IPv4 address or a host name, with an optional `tcp://` and port. */
export function parseGatewayAddress(
  text: string,
): ParseResult<GatewayAddress, 'empty' | 'invalid_host' | 'invalid_port' | 'not_tcp'> {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, errorCode: 'invalid_host' };
  // A numeric keypad can offer a comma or the Arabic decimal separator in place of the point.
  const normalizedText = normalizeDigits(removeDirectionalControls(text))
    .replace(/[,٫،]/g, '.')
    .trim()
    .toLowerCase();
  if (normalizedText === '') return { ok: false, errorCode: 'empty' };

  const [, scheme = 'tcp', host = '', portText] = ADDRESS_PATTERN.exec(normalizedText) ?? [];
  if (scheme !== 'tcp') return { ok: false, errorCode: 'not_tcp' };
  const hostSchema = /^[\d.]*$/.test(host) ? z.ipv4() : z.hostname();
  if (!hostSchema.safeParse(host).success) return { ok: false, errorCode: 'invalid_host' };
  if (portText === undefined) return { ok: true, value: { host, port: DEFAULT_PORT } };
  const port = /^\d+$/.test(portText) && portSchema.safeParse(Number(portText)).data;
  return port ? { ok: true, value: { host, port } } : { ok: false, errorCode: 'invalid_port' };
}
