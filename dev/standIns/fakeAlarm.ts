import type { Alarm } from '../../src/services/alarm/Alarm';

interface FakeAlarmState {
  isArmed: boolean;
  /** Clear it to simulate an interruption by the system. */
  isSounding: boolean;
  isVibrating: boolean;
  isSoundLoadable: boolean;
  volume: number;
}

export interface FakeAlarm extends Alarm {
  state: FakeAlarmState;
}

export function createFakeAlarm(): FakeAlarm {
  const state: FakeAlarmState = {
    isArmed: false,
    isSounding: false,
    isVibrating: false,
    isSoundLoadable: true,
    volume: 1,
  };

  function assertLoadable() {
    if (!state.isSoundLoadable) throw new Error('isSoundLoadable is false');
  }

  return {
    state,
    setArmed(isArmed) {
      state.isArmed = isArmed;
    },
    async checkVolume() {
      assertLoadable();
      return state.volume;
    },
    async ensureSounding() {
      state.isVibrating = true;
      assertLoadable();
      state.isSounding = true;
    },
    stopSounding() {
      state.isVibrating = false;
      state.isSounding = false;
    },
  };
}
