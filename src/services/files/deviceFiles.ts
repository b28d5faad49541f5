import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { FileExchange, FilePickResult } from './FileExchange';

async function pickDocument() {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function pickTextFile(maxSizeBytes: number): Promise<FilePickResult> {
  const document = await pickDocument();
  if (!document) return { ok: false, errorCode: 'cancelled' };
  if (document.size !== null && document.size > maxSizeBytes)
    return { ok: false, errorCode: 'too_large' };

  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
  const copyPath = decodeURI(copy.localUri).replace(/^file:\/*/, '/');
  try {
    // Some document providers report no size before the copy.
    if ((await FileSystem.stat(copyPath)).size > maxSizeBytes)
      return { ok: false, errorCode: 'too_large' };
    const text = await FileSystem.readFile(copyPath);
    return { ok: true, value: { name: document.name ?? '', text } };
  } finally {
    await FileSystem.unlink(copyPath);
  }
}

export const deviceFiles: FileExchange = {
  pickTextFile,
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareTextFile(file, mimeType) {
    const filePath = `${Dirs.CacheDir}/${file.name}`;
    await FileSystem.writeFile(filePath, file.text);
    await Share.open({ url: encodeURI(`file://${filePath}`), type: mimeType, failOnCancel: false });
  },
};
