import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import {
  hasZipSignature,
  ZIP_SIGNATURE,
  type FileExchange,
  type FilePickResult,
} from './FileExchange';

/** Base64 is decoded on the JavaScript thread, so bytes are read in chunks of this size. */
const CHUNK_SIZE_BYTES = 96_000;

async function readBytes(filePath: string, byteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += CHUNK_SIZE_BYTES) {
    const length = Math.min(CHUNK_SIZE_BYTES, byteCount - offset);
    bytes.set(
      toByteArray(await FileSystem.readFileChunk(filePath, offset, length, 'base64')),
      offset,
    );
  }
  return bytes;
}

async function readText(filePath: string) {
  return { text: await FileSystem.readFile(filePath) };
}

async function readTextOrZip(filePath: string, sizeBytes: number) {
  const isZip = hasZipSignature(
    await readBytes(filePath, Math.min(sizeBytes, ZIP_SIGNATURE.length)),
  );
  return isZip ? { bytes: await readBytes(filePath, sizeBytes) } : readText(filePath);
}

async function pickDocument() {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function pickFile<Content>(
  maxSizeBytes: number,
  readContent: (filePath: string, sizeBytes: number) => Promise<Content>,
): Promise<FilePickResult<Content & { name: string }>> {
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
    const { size } = await FileSystem.stat(copyPath);
    if (size > maxSizeBytes) return { ok: false, errorCode: 'too_large' };
    const content = await readContent(copyPath, size);
    return { ok: true, value: { ...content, name: document.name ?? '' } };
  } finally {
    await FileSystem.unlink(copyPath);
  }
}

export const deviceFiles: FileExchange = {
  pickTextFile: maxSizeBytes => pickFile(maxSizeBytes, readText),
  pickTextOrZipFile: maxSizeBytes => pickFile(maxSizeBytes, readTextOrZip),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareTextFile(file, mimeType) {
    const filePath = `${Dirs.CacheDir}/${file.name}`;
    await FileSystem.writeFile(filePath, file.text);
    await Share.open({ url: encodeURI(`file://${filePath}`), type: mimeType, failOnCancel: false });
  },
};
