import type { WebSocket } from '@fastify/websocket';

/** A client that stops reading is disconnected once this much output is queued for it. */
const MAX_BUFFERED_BYTES = 512 * 1024;
const TEXT_FRAME = { binary: false };

/** One client's socket. `Message` is what a feature sends on it. */
export class Connection<Message> {
  private readonly usageChecks = new Set<() => boolean>();

  constructor(
    private readonly socket: WebSocket,
    /** The key for per-address limits. It must not be logged. */
    readonly address: string,
  ) {}

  /** Serializes and encodes `message` once for all of `connections`. */
  static broadcastMessage<Message>(connections: Connection<Message>[], message: Message): void {
    const payload = Buffer.from(JSON.stringify(message));
    for (const connection of connections) connection.sendPayload(payload);
  }

  /**
   * Sends each recipient the object `{ ...sharedFields, [fieldName]: value }`, but serializes and
   * encodes `sharedFields` only once. It must not be empty.
   */
  static broadcastVariants(
    sharedFields: object,
    fieldName: string,
    recipients: { connection: Connection<unknown> | null; value: object }[],
  ): void {
    const unclosedJson = JSON.stringify(sharedFields).slice(0, -1);
    const prefix = Buffer.from(`${unclosedJson},${JSON.stringify(fieldName)}:`);
    for (const { connection, value } of recipients)
      connection?.sendPayload(Buffer.concat([prefix, Buffer.from(`${JSON.stringify(value)}}`)]));
  }

  /** Does nothing once the socket has closed. */
  sendMessage(message: Message): void {
    this.sendPayload(JSON.stringify(message));
  }

  /** Returns a function that removes the listener. */
  addCloseListener(listener: () => void): () => void {
    this.socket.on('close', listener);
    return () => this.socket.off('close', listener);
  }

  /** Keeps the socket from closing as idle while `isInUse` is true. Returns the check's remover. */
  addUsageCheck(isInUse: () => boolean): () => void {
    this.usageChecks.add(isInUse);
    return () => this.usageChecks.delete(isInUse);
  }

  isIdle(): boolean {
    return ![...this.usageChecks].some(isInUse => isInUse());
  }

  closeSocket(): void {
    this.socket.close();
  }

  private sendPayload(payload: Buffer | string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(payload, TEXT_FRAME);
  }
}
