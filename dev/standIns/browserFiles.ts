import {
  hasZipSignature,
  type FileExchange,
  type FilePickResult,
} from '../../src/services/files/FileExchange';

function openFileDialog(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickFile<Content>(
  maxSizeBytes: number,
  readContent: (file: File) => Promise<Content>,
): Promise<FilePickResult<Content & { name: string }>> {
  const file = await openFileDialog();
  if (!file) return { ok: false, errorCode: 'cancelled' };
  if (file.size > maxSizeBytes) return { ok: false, errorCode: 'too_large' };
  return { ok: true, value: { ...(await readContent(file)), name: file.name } };
}

async function readText(file: File) {
  return { text: await file.text() };
}

async function readTextOrZip(file: File) {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return hasZipSignature(bytes) ? { bytes } : readText(file);
}

/** Copies shared text, downloads a shared file, and picks with the browser's file dialog. */
export const browserFiles: FileExchange = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareTextFile(file, mimeType) {
    const href = URL.createObjectURL(new Blob([file.text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    URL.revokeObjectURL(href);
  },
  pickTextFile: maxSizeBytes => pickFile(maxSizeBytes, readText),
  pickTextOrZipFile: maxSizeBytes => pickFile(maxSizeBytes, readTextOrZip),
};
