import type { ParseResult } from '../../domain/parseResult';

export interface TextFile {
  name: string;
  text: string;
}

export type FilePickResult = ParseResult<TextFile, 'cancelled' | 'too_large'>;

/** Each method rejects if the platform cannot read, write or share the data. */
export interface FileExchange {
  /** Opens the share sheet with a message. */
  shareText(text: string): Promise<void>;
  /** Opens the share sheet. Cancelling it is not an error. */
  shareTextFile(file: TextFile, mimeType: string): Promise<void>;
  /** Opens the file picker and decodes the file as UTF-8, unless it exceeds `maxSizeBytes`. */
  pickTextFile(maxSizeBytes: number): Promise<FilePickResult>;
}
