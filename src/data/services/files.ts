/** A file that the user has chosen, which has not been read yet. */
export interface SourceFile {
  /** Empty where the system does not tell it. */
  readonly name: string;
  /** Returns the bytes as consecutive base64 strings. Call it once: it deletes the app's temporary copy. */
  readChunks(): Promise<string[]>;
}

export interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<SourceFile | null>;
  /** Takes the URL that the system delivers for "Open with". */
  receiveFile(url: string): SourceFile;
  /** Opens the share sheet. It resolves on cancellation too. */
  shareFile(file: SharedFile): Promise<void>;
}

/** A multiple of 4, so that each chunk decodes by itself. */
const CHUNK_LENGTH = 1_000_000;

export function splitBase64(text: string): string[] {
  return Array.from({ length: Math.ceil(text.length / CHUNK_LENGTH) }, (_, index) =>
    text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
}
