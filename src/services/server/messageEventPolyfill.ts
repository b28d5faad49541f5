// partysocket copies each message with `new MessageEvent(...)`. React Native 0.86 defines the
// `Event` and `EventTarget` globals but not that one, so every message would throw on a phone.
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, options?: { data?: unknown }) {
    super(type);
    this.data = options?.data;
  }
}

if (!('MessageEvent' in globalThis))
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
