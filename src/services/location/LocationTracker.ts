import type { Fix } from '../../domain/location/fix';
import type { LocationSnapshot, LocationStatus } from '../../domain/location/locationStatus';
import type { Logger } from '../logger/Logger';
import type { LocationPermission, LocationProvider } from './LocationProvider';
import { startFixWatch } from './startFixWatch';

interface LocationSubscriber {
  /** Called exactly once for each fix that arrives after subscribing, also in the background. */
  onFix?(fix: Fix): void;
  /** Called after each change of the snapshot. */
  onChange?(snapshot: LocationSnapshot): void;
}

/** The app's one location subscription. The receiver runs only while there is a subscriber. */
export class LocationTracker {
  private readonly subscribers = new Set<LocationSubscriber>();
  private readonly observers: (() => void)[] = [];
  private snapshot: LocationSnapshot = { status: 'checking', fix: null };
  /** What a `denied` check means, since on Android it covers all three of these. */
  private deniedStatus: 'undetermined' | 'denied' | 'blocked' = 'undetermined';
  private checkCount = 0;
  private stopFixWatch: (() => void) | undefined;
  private removePermissionListener: (() => void) | undefined;

  constructor(
    private readonly provider: LocationProvider,
    private readonly logger: Logger,
  ) {}

  getSnapshot(): LocationSnapshot {
    return this.snapshot;
  }

  /** Never shows a prompt. Returns a function that unsubscribes. */
  subscribe(subscriber: LocationSubscriber): () => void {
    if (this.subscribers.size === 0) {
      this.removePermissionListener = this.provider.addPermissionListener(
        () => void this.checkPermission(),
      );
      void this.checkPermission();
    }
    this.subscribers.add(subscriber);
    return () => this.unsubscribe(subscriber);
  }

  /** Calls `observer` after each change, before any subscriber. It does not start the receiver. */
  observe(observer: () => void): void {
    this.observers.push(observer);
  }

  /** Shows the system's prompt, if the system still allows one. */
  async requestPermission(): Promise<void> {
    const permission = await this.provider
      .requestPermission()
      .catch(error => this.logger.logError('location.requestPermission', error));
    this.deniedStatus = permission === 'blocked' ? 'blocked' : 'denied';
    await this.checkPermission();
  }

  /** Opens the page of the system's settings that resolves the current status. */
  openSettings(): Promise<void> {
    // The user can choose "Ask every time" there, which makes the permission requestable again.
    this.deniedStatus = 'denied';
    return this.provider.openSettings(this.snapshot.status === 'off' ? 'location' : 'app');
  }

  private unsubscribe(subscriber: LocationSubscriber): void {
    if (!this.subscribers.delete(subscriber) || this.subscribers.size > 0) return;
    this.removePermissionListener?.();
    if (this.stopFixWatch) this.stopWatch('checking');
  }

  private async checkPermission(): Promise<void> {
    const checkNumber = ++this.checkCount;
    const permission = await this.provider.checkPermission().catch(error => {
      this.logger.logError('location.checkPermission', error);
      return null;
    });
    if (checkNumber !== this.checkCount) return;
    // A failed check must not end a running watch.
    this.applyPermission(permission ?? (this.stopFixWatch ? 'granted' : 'denied'));
  }

  private applyPermission(permission: LocationPermission): void {
    if (permission === 'granted') this.startWatch();
    else this.stopWatch(permission === 'denied' ? this.deniedStatus : permission);
  }

  private startWatch(): void {
    if (this.stopFixWatch || this.subscribers.size === 0) return;
    this.stopFixWatch = startFixWatch(this.provider, {
      onFix: fix => this.publishSnapshot({ status: 'tracking', fix }),
      onFixLost: status => this.publishStatus(status),
    });
    this.publishStatus('searching');
  }

  private stopWatch(status: LocationStatus): void {
    this.stopFixWatch?.();
    this.stopFixWatch = undefined;
    this.publishStatus(status);
  }

  private publishStatus(status: LocationStatus): void {
    if (status === this.snapshot.status) return;
    this.publishSnapshot({ ...this.snapshot, status, fix: null });
  }

  private publishSnapshot(snapshot: LocationSnapshot): void {
    this.snapshot = snapshot;
    for (const observer of this.observers) observer();
    // The copy keeps a subscriber that resubscribes in its callback from receiving the fix twice.
    for (const subscriber of [...this.subscribers]) {
      if (snapshot.fix) subscriber.onFix?.(snapshot.fix);
      subscriber.onChange?.(snapshot);
    }
  }
}
