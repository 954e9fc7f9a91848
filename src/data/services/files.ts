export interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
}

export interface FileService {
  /** Opens the share sheet. It resolves on cancellation too. */
  shareFile(file: SharedFile): Promise<void>;
}
