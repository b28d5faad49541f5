import { renderAlarmWav } from '../../src/domain/anchor/renderAlarmWav';
import { createFakeAlarm, type FakeAlarm } from './fakeAlarm';

/** A fake alarm that plays the real sound. */
export function createBrowserAlarm(): FakeAlarm {
  const alarm = createFakeAlarm();
  let audio: HTMLAudioElement | undefined;
  return {
    ...alarm,
    async ensureSounding() {
      await alarm.ensureSounding();
      audio ??= new Audio(URL.createObjectURL(new Blob([renderAlarmWav()], { type: 'audio/wav' })));
      audio.loop = true;
      audio.volume = alarm.state.volume;
      if (alarm.state.isSounding) await audio.play();
    },
    stopSounding() {
      alarm.stopSounding();
      audio?.pause();
    },
  };
}
