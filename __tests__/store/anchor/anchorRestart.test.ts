import { createFakeLocation } from '../../../dev/standIns/fakeLocation';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { READ_RETRY_DELAY_MS } from '../../../src/store/persistence/startLoading';
import { dragAnchor, holdPosition, openArmedStore, restartStore } from '../../support/anchor';
import { createTestLifecycle } from '../../support/createTestLifecycle';
import '../../support/setupFakeClock';

describe('after the app is killed', () => {
  test('the watch and its service resume', async () => {
    const { services } = await restartStore((await openArmedStore()).services);
    await dragAnchor(services);
    expect(services.watchRuntime.state.serviceNotification).not.toBeNull();
    expect(services.alarm.state).toMatchObject({ isArmed: true, isSounding: true });
  });

  test('the swing track is restored, also by a second restart', async () => {
    const killedApp = await openArmedStore();
    await holdPosition(killedApp.services, 20, MINUTE_MS);
    const { track } = killedApp.store.getState().liveAnchor.swing;
    const { store } = await restartStore((await restartStore(killedApp.services)).services);
    expect(track).toHaveLength(12);
    expect(store.getState().liveAnchor.swing.track).toEqual(track);
  });

  test('a second restart adds to an unmonitored time that was not dismissed', async () => {
    const killedApp = await openArmedStore();
    const { services } = await restartStore(killedApp.services, { delayMs: 3 * HOUR_MS });
    const { store } = await restartStore(services, { delayMs: 12 * SECOND_MS });
    expect(store.getState().anchor.gap.durationMs).toBe(3 * HOUR_MS + 12 * SECOND_MS);
  });

  test('a watch that loads only after a failed read reports its unmonitored time', async () => {
    const { services } = await openArmedStore();
    const readSpy = jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('Locked'));
    const { store } = await restartStore(services, { delayMs: HOUR_MS });
    readSpy.mockRestore();
    await jest.advanceTimersByTimeAsync(READ_RETRY_DELAY_MS);
    expect(store.getState().anchor.gap.durationMs).toBe(HOUR_MS + READ_RETRY_DELAY_MS);
  });

  test('an alarm that was not silenced sounds again without a fix', async () => {
    const killedApp = await openArmedStore();
    await dragAnchor(killedApp.services);
    const { services } = await restartStore(killedApp.services);
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('a revoked permission starts no service, and sounds after 60 s', async () => {
    const location = createFakeLocation('denied');
    const { services } = await restartStore((await openArmedStore()).services, { location });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(services.watchRuntime.state.serviceNotification).toBeNull();
    expect(services.alarm.state.isSounding).toBe(true);
  });

  test('a background launch keeps the "stopped" notification and starts no service', async () => {
    const lifecycle = createTestLifecycle(false);
    const { services } = await restartStore((await openArmedStore()).services, { lifecycle });
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(services.watchRuntime.state.watchdog.timeMs).toBeLessThan(Date.now());
    expect(services.watchRuntime.state.serviceNotification).toBeNull();
  });

  test('the unmonitored time lasts until the app is in the foreground', async () => {
    const lifecycle = createTestLifecycle(false);
    const { store } = await restartStore((await openArmedStore()).services, { lifecycle });
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    lifecycle.setInForeground(true);
    const { startMs, endMs } = store.getState().anchor.gap;
    expect(endMs - startMs).toBe(15 * MINUTE_MS);
  });
});
