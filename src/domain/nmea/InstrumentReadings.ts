import { discardUnreliableCourse, type Fix } from '../location/fix';
import { SECOND_MS } from '../time';
import type { NmeaMessage } from './createNmeaDecoder';

/** Instruments send every second or two. */
const READING_TIMEOUT_MS = 10 * SECOND_MS;
/** The range error by which HDOP is multiplied. */
const RANGE_ERROR_M = 5;
const DEFAULT_HDOP = 2;

type MessageType = NmeaMessage['type'];
type Reading<Type extends MessageType> = NmeaMessage & { type: Type; receivedAtMs: number };

/**
 * Combines the latest sentence of each type. The types have a fixed precedence, because they can
 * come from different antennas, between which the position would otherwise alternate.
 */
export class InstrumentReadings {
  private readonly readings = new Map<MessageType, Reading<MessageType>>();

  addMessage(message: NmeaMessage, nowMs: number): void {
    const isStaticData = message.type === 'VDO' && !message.motion;
    if (message.type === 'VDM' || isStaticData) return;
    this.readings.set(message.type, { ...message, receivedAtMs: nowMs });
  }

  /** A pilot plug sends no RMC or GGA, so the ship's own AIS report also gives a fix. */
  getFix(nowMs: number): Fix | null {
    const rmc = this.findReading('RMC', nowMs);
    const gga = this.findReading('GGA', nowMs);
    const vtg = this.findReading('VTG', nowMs);
    const vdo = this.findReading('VDO', nowMs);
    const ownMotion = vdo?.isEstimated ? null : vdo?.motion;
    const source = [rmc, gga, vdo && { ...vdo, position: ownMotion }].find(item => item?.position);
    if (!source?.position) return null;
    const { sogKn = null, cogDeg = null } =
      [rmc, vtg, ownMotion].find(item => item && item.sogKn !== null) ?? {};
    return {
      lat: source.position.lat,
      lon: source.position.lon,
      accuracyM: (gga?.hdop ?? DEFAULT_HDOP) * RANGE_ERROR_M,
      sogKn,
      cogDeg: discardUnreliableCourse(cogDeg, sogKn),
      timeMs: source.receivedAtMs,
    };
  }

  /** Returns the true heading. */
  getHeadingDeg(nowMs: number): number | null {
    return (
      this.findReading('HDT', nowMs)?.headingDeg ??
      this.findReading('VDO', nowMs)?.motion?.headingDeg ??
      this.findReading('HDG', nowMs)?.headingDeg ??
      null
    );
  }

  private findReading<Type extends MessageType>(type: Type, nowMs: number): Reading<Type> | null {
    const reading = this.readings.get(type);
    // The age is negative after the clock is set back.
    const isCurrent = reading && Math.abs(nowMs - reading.receivedAtMs) <= READING_TIMEOUT_MS;
    return isCurrent ? (reading as Reading<Type>) : null;
  }
}
