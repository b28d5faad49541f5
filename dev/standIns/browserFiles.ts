import type { FileExchange } from '../../src/services/files/FileExchange';

function pickFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Copies shared text, downloads a shared file, and picks with the browser's file dialog. */
export const browserFiles: FileExchange = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareTextFile(file, mimeType) {
    const href = URL.createObjectURL(new Blob([file.text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    URL.revokeObjectURL(href);
  },
  async pickTextFile(maxSizeBytes) {
    const file = await pickFile();
    if (!file) return { ok: false, errorCode: 'cancelled' };
    if (file.size > maxSizeBytes) return { ok: false, errorCode: 'too_large' };
    return { ok: true, value: { name: file.name, text: await file.text() } };
  },
};
