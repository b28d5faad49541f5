import type { Fix } from '../../domain/location/fix';
import type { AisMessage } from '../../domain/nmea/aisMessage';
import { createNmeaDecoder, type NmeaMessage } from '../../domain/nmea/createNmeaDecoder';
import type { GatewayAddress } from '../../domain/nmea/gatewayAddress';
import { InstrumentReadings } from '../../domain/nmea/InstrumentReadings';
import { SECOND_MS } from '../../domain/time';
import type { Logger } from '../logger/Logger';
import { openGatewayStream } from './openGatewayStream';
import type { TcpClient } from './TcpClient';

export const PUBLISH_INTERVAL_MS = SECOND_MS;

export type LinkStatus =
  | 'off'
  | 'connecting'
  /** Connected, but no sentence that the app uses has arrived. */
  | 'waiting'
  | 'receiving'
  /** The connection failed or was lost, and is being retried. */
  | 'reconnecting';

export interface ShipDataSnapshot {
  status: LinkStatus;
  /** The current fix of the ship's receiver. */
  fix: Fix | null;
  /** The current true heading. */
  headingDeg: number | null;
  /** From the latest VDO sentence since `connect`. */
  ownMmsi: string | null;
  /** The lines received since `connect`, of any content. */
  lineCount: number;
  /** The messages decoded since `connect`. */
  messageCounts: Partial<Record<NmeaMessage['type'], number>>;
}

interface ShipDataSubscriber {
  /** Called at a change of status, and otherwise at most once in `PUBLISH_INTERVAL_MS`. */
  onChange?(snapshot: ShipDataSnapshot): void;
  /** Called for each AIS message as it arrives. Own ship's have the type `VDO`. */
  onAisMessage?(message: AisMessage): void;
}

const OFF_SNAPSHOT: ShipDataSnapshot = {
  status: 'off',
  fix: null,
  headingDeg: null,
  ownMmsi: null,
  lineCount: 0,
  messageCounts: {},
};

function createSession() {
  return {
    decodeLine: createNmeaDecoder(),
    readings: new InstrumentReadings(),
    ownMmsi: OFF_SNAPSHOT.ownMmsi,
    lineCount: 0,
    messageCounts: { ...OFF_SNAPSHOT.messageCounts },
  };
}

/** The app's one connection to the ship's instruments. Subscribing does not open it. */
export class ShipDataLink {
  private readonly subscribers = new Set<ShipDataSubscriber>();
  private snapshot = OFF_SNAPSHOT;
  private session = createSession();
  private closeStream: (() => void) | undefined;
  private publishTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly client: TcpClient,
    private readonly logger: Logger,
  ) {}

  getSnapshot(): ShipDataSnapshot {
    return this.snapshot;
  }

  /** Returns a function that unsubscribes. */
  subscribe(subscriber: ShipDataSubscriber): () => void {
    this.subscribers.add(subscriber);
    return () => this.subscribers.delete(subscriber);
  }

  /** Replaces any earlier connection, and reconnects until `disconnect`. */
  connect(address: GatewayAddress): void {
    this.resetSession();
    this.publishSnapshot('connecting');
    this.closeStream = openGatewayStream(this.client, address, {
      onConnect: () => this.publishSnapshot('waiting'),
      onLine: line => this.handleLine(line),
      onDisconnect: error => this.handleDisconnect(error),
    });
    this.publishTimer = setInterval(
      () => this.publishSnapshot(this.snapshot.status),
      PUBLISH_INTERVAL_MS,
    );
  }

  disconnect(): void {
    this.resetSession();
    this.publishSnapshot('off');
  }

  private resetSession(): void {
    this.closeStream?.();
    clearInterval(this.publishTimer);
    this.session = createSession();
  }

  private handleLine(line: string): void {
    const { session } = this;
    session.lineCount++;
    const message = session.decodeLine(line);
    if (!message) return;
    session.messageCounts[message.type] = (session.messageCounts[message.type] ?? 0) + 1;
    session.readings.addMessage(message, Date.now());
    // A receive-only or unprogrammed unit sends VDO with the MMSI 0.
    if (message.type === 'VDO' && Number(message.mmsi) > 0) session.ownMmsi = message.mmsi;
    if (this.snapshot.status !== 'receiving') this.publishSnapshot('receiving');
    if (!('mmsi' in message)) return;
    for (const subscriber of this.subscribers) subscriber.onAisMessage?.(message);
  }

  private handleDisconnect(error: unknown): void {
    // Away from the ship every attempt fails, so only the first failure of a series is logged.
    const isFirstFailure = this.snapshot.status !== 'reconnecting';
    if (error && isFirstFailure) this.logger.logError('shipData.connect', error);
    this.session.decodeLine = createNmeaDecoder();
    this.publishSnapshot('reconnecting');
  }

  private publishSnapshot(status: LinkStatus): void {
    const { readings, ownMmsi, lineCount, messageCounts } = this.session;
    const previous = this.snapshot;
    const currentFix = readings.getFix(Date.now());
    // Subscribers tell a new fix by its identity.
    const fix =
      JSON.stringify(currentFix) === JSON.stringify(previous.fix) ? previous.fix : currentFix;
    const headingDeg = readings.getHeadingDeg(Date.now());
    const isUnchanged =
      status === previous.status &&
      lineCount === previous.lineCount &&
      fix === previous.fix &&
      headingDeg === previous.headingDeg;
    if (isUnchanged) return;
    this.snapshot = {
      status,
      fix,
      headingDeg,
      ownMmsi,
      lineCount,
      messageCounts: { ...messageCounts },
    };
    for (const subscriber of [...this.subscribers]) subscriber.onChange?.(this.snapshot);
  }
}
