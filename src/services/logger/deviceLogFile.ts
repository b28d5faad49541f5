import { Dirs, FileSystem } from 'react-native-file-access';
import type { LogFile } from './Logger';

/** Both platforms exclude the cache directory from system backups. */
const FILE_PATH = `${Dirs.CacheDir}/error-log.json`;

export const deviceLogFile: LogFile = {
  async readText() {
    return (await FileSystem.exists(FILE_PATH)) ? FileSystem.readFile(FILE_PATH) : null;
  },
  writeText: text => FileSystem.writeFile(FILE_PATH, text),
};
