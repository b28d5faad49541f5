import { SECOND_MS } from '../../src/domain/time';
import { encodeOwnShip, encodeSart, encodeTraffic } from '../nmea/createSampleStream';
import { createFakeGateway, type FakeGateway } from './fakeGateway';
import type { FakeLocation } from './fakeLocation';

/** Inland, at an airport, where spoofed receivers are typically put. */
const SPOOFED_POSITION = { lat: 25.328, lon: 55.517 };
const ANCHORED_HEADING_DEG = 310;

export const GATEWAY_MODES = [
  'normal',
  'GPS jammed',
  'GPS spoofed',
  'SART test',
  'SART active',
  'silent',
  'unreachable',
] as const;

export type GatewayMode = (typeof GATEWAY_MODES)[number];

interface SimulatedGateway extends FakeGateway {
  setMode(mode: GatewayMode): void;
}

/** A fake gateway that sends, every second, the ship at `location` and the traffic around it. */
export function createSimulatedGateway(location: FakeLocation): SimulatedGateway {
  const gateway = createFakeGateway();
  let mode: GatewayMode = 'normal';
  let lastSentMs = 0;

  setInterval(() => {
    if (!gateway.isConnected() || mode === 'silent') {
      lastSentMs = 0;
      return;
    }
    const nowMs = Date.now();
    const reading = location.getReading();
    const motion = { ...reading, headingDeg: reading.cogDeg ?? ANCHORED_HEADING_DEG };
    const reportedMotion = mode === 'GPS spoofed' ? { ...motion, ...SPOOFED_POSITION } : motion;
    gateway.sendText(encodeOwnShip(reportedMotion, mode !== 'GPS jammed'));
    gateway.sendText(encodeTraffic(motion, lastSentMs, nowMs));
    if (mode.startsWith('SART')) gateway.sendText(encodeSart(mode === 'SART test'));
    lastSentMs = nowMs;
  }, SECOND_MS);

  return {
    ...gateway,
    setMode(nextMode) {
      mode = nextMode;
      gateway.setReachable(mode !== 'unreachable');
    },
  };
}
