import { renderAlarmWav, WATCHDOG_SOUND } from '../../src/domain/anchor/renderAlarmWav';
import { writeGeneratedFile } from '../projectFiles';

/** The Xcode project copies this file into the app's bundle. */
export function generateFiles(): void {
  writeGeneratedFile(`alarm/${WATCHDOG_SOUND.fileName}`, renderAlarmWav(WATCHDOG_SOUND.durationS));
}
