import type { ParseResult } from '../../domain/parseResult';

export interface TextFile {
  name: string;
  text: string;
}

interface ZipFile {
  name: string;
  bytes: Uint8Array;
}

/** The first bytes of a ZIP archive. */
export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function hasZipSignature(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export type FilePickResult<PickedFile = TextFile> = ParseResult<
  PickedFile,
  'cancelled' | 'too_large'
>;

/** Each method rejects if the platform cannot read, write or share the data. */
export interface FileExchange {
  /** Opens the share sheet with a message. */
  shareText(text: string): Promise<void>;
  /** Opens the share sheet. Cancelling it is not an error. */
  shareTextFile(file: TextFile, mimeType: string): Promise<void>;
  /** Opens the file picker and decodes the file as UTF-8, unless it exceeds `maxSizeBytes`. */
  pickTextFile(maxSizeBytes: number): Promise<FilePickResult>;
  /** Like `pickTextFile`, but returns a ZIP archive as bytes. */
  pickTextOrZipFile(maxSizeBytes: number): Promise<FilePickResult<TextFile | ZipFile>>;
}
