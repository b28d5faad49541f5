import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { encodeMorse } from '../../domain/morse/morseCode';
import { renderMorseWav } from '../../domain/morse/renderMorseWav';
import { createObservable, type Observable } from '../../domain/observable';
import { RadarAlerts } from '../../domain/radar/RadarAlerts';
import type { TargetReport } from '../../domain/radar/target';
import type { DistressSignal } from '../../domain/radar/TargetTable';
import { SECOND_MS } from '../../domain/time';
import { startExclusivePlayback } from '../../services/audio/startExclusivePlayback';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { createStabilizer } from '../createStabilizer';
import { createOwnPositionReader } from '../position/createOwnPositionReader';
import { countTargets, readRadarPicture, type RadarPicture } from './readRadarPicture';

const UPDATE_INTERVAL_MS = SECOND_MS;
/** In the International Code of Signals, U means "You are running into danger". */
const ALERT_MORSE_TEXTS = { approach: 'U U', distress: 'SOS' };
const ALERT_WORDS_PER_MINUTE = 15;

const getAlertWav = weakMapMemoize((kind: keyof typeof ALERT_MORSE_TEXTS) =>
  renderMorseWav(encodeMorse(ALERT_MORSE_TEXTS[kind]), ALERT_WORDS_PER_MINUTE),
);

export interface RadarSnapshot extends RadarPicture {
  unacknowledgedSignals: DistressSignal[];
  hasSoundFailed: boolean;
}

/**
 * Samples own position and the target table once a second, and sounds the alerts. Fixes and reports
 * between two samples notify nobody, so their rate does not affect the rate of renders.
 */
export class RadarMonitor {
  private readonly alerts = new RadarAlerts();
  private readonly rejectedOwnMmsis = new Set<string>();
  private readonly stabilizeSignals = createStabilizer();
  private readonly readOwnPosition: ReturnType<typeof createOwnPositionReader>;
  private readonly snapshot: Observable<RadarSnapshot>;
  /** The immediate inputs of the latest picture. */
  private pictureInputs: unknown[] = [];
  private hasStarted = false;
  private isRunning = false;
  private isFeedLive = false;
  private hasSoundFailed = false;
  private stopSound: (() => void) | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
  ) {
    this.readOwnPosition = createOwnPositionReader(services);
    this.snapshot = createObservable(this.createSnapshot(this.readPicture(), []));
  }

  getSnapshot(): RadarSnapshot {
    return this.snapshot.get();
  }

  /** Returns a function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => this.snapshot.subscribe(listener);

  /** Runs the phone's receiver and the updates, until the returned function is called. */
  startUpdates(): () => void {
    const { locationTracker, shipData } = this.services;
    const haveInputsChanged = () => !shallowEqual(this.listImmediateInputs(), this.pictureInputs);
    const onChange = () => {
      if (haveInputsChanged()) this.publishSnapshot();
      else this.publishSettings();
    };
    const unsubscribeFunctions = [
      this.store.subscribe(onChange),
      locationTracker.subscribe({ onChange }),
      shipData.subscribe({ onChange }),
    ];
    const timer = setInterval(() => this.publishSnapshot(), UPDATE_INTERVAL_MS);
    this.isRunning = true;
    // The constructor's picture has just been rendered, so it needs only its alerts.
    const snapshot = this.snapshot.get();
    const isRecent = Math.abs(Date.now() - snapshot.timeMs) < UPDATE_INTERVAL_MS;
    const isCurrent =
      isRecent &&
      !haveInputsChanged() &&
      snapshot.settings === this.store.getState().preferences.radar;
    if (!this.hasStarted && isCurrent) this.publishPicture(snapshot);
    else this.publishSnapshot();
    this.hasStarted = true;

    return () => {
      this.isRunning = false;
      clearInterval(timer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      this.stopSound?.();
    };
  }

  setFeed(reports: readonly TargetReport[], isLive: boolean): void {
    this.store.targetTable.addFeedReports(reports, Date.now());
    if (isLive === this.isFeedLive) return;
    this.isFeedLive = isLive;
    this.publishSnapshot();
  }

  acknowledgeDistress(mmsi: string): void {
    this.alerts.acknowledgeDistress(mmsi);
    this.stopSound?.();
    this.publishSnapshot();
  }

  /** Stops asking whether `mmsi` is own ship. */
  rejectOwnEcho(mmsi: string): void {
    this.rejectedOwnMmsis.add(mmsi);
    this.publishSnapshot();
  }

  /** The values whose change starts a sample at once. */
  private listImmediateInputs(): unknown[] {
    const { preferences, positionChoice } = this.store.getState();
    const { locationTracker, shipData } = this.services;
    return [
      preferences.radar.cpaLimitNm,
      preferences.radar.orientation,
      preferences.shipProfile.mmsi,
      positionChoice,
      this.isFeedLive,
      locationTracker.getSnapshot().status,
      shipData.getSnapshot().status,
    ];
  }

  private readPicture(): RadarPicture {
    const { store, services, isFeedLive, readOwnPosition } = this;
    this.pictureInputs = this.listImmediateInputs();
    const picture = readRadarPicture(store, services, isFeedLive, Date.now(), readOwnPosition);
    const candidateMmsi = picture.ownEchoCandidate?.report.mmsi;
    const isRejected = candidateMmsi !== undefined && this.rejectedOwnMmsis.has(candidateMmsi);
    return isRejected ? { ...picture, ownEchoCandidate: undefined } : picture;
  }

  private createSnapshot(picture: RadarPicture, signals: DistressSignal[]): RadarSnapshot {
    const unacknowledgedSignals = this.stabilizeSignals(signals);
    return { ...picture, unacknowledgedSignals, hasSoundFailed: this.hasSoundFailed };
  }

  private publishSnapshot(): void {
    if (this.isRunning) this.publishPicture(this.readPicture());
  }

  /** Shows a changed range or vector setting. Neither affects tracking. */
  private publishSettings(): void {
    const snapshot = this.snapshot.get();
    const settings = this.store.getState().preferences.radar;
    if (settings === snapshot.settings) return;
    const targetCount = countTargets(snapshot.targets, settings.rangeNm);
    this.snapshot.set({ ...snapshot, settings, targetCount });
  }

  private publishPicture(picture: RadarPicture): void {
    const { targets, distressSignals, settings, timeMs } = picture;
    const hasNewApproach = this.alerts.recordApproaches(targets, timeMs).length > 0;
    const { unacknowledgedSignals, isAlertDue } = this.alerts.recordDistressSignals(
      distressSignals,
      timeMs,
    );
    if (isAlertDue) this.soundAlert('distress');
    else if (hasNewApproach && settings.isApproachAlertEnabled) this.soundAlert('approach');

    this.snapshot.set(this.createSnapshot(picture, unacknowledgedSignals));
  }

  private soundAlert(kind: keyof typeof ALERT_MORSE_TEXTS): void {
    const { audio, haptics, logger } = this.services;
    haptics.playFeedback('error');
    this.stopSound = startExclusivePlayback(
      () => audio.loadWav(getAlertWav(kind)),
      status => {
        if (status !== 'loading') this.hasSoundFailed = status === 'failed';
      },
      error => logger.logError('radar.soundAlert', error),
    );
  }
}
