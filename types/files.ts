export interface PickedFile {
  name: string;
  byteCount: number;
  /** Resolves to fewer than byteCount bytes at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. */
  release(): void;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface OutgoingFile {
  /** From createFileName. */
  fileName: string;
  mimeType: string;
  /** Calls append once per chunk, so that a large file is never whole in memory. */
  writeContent(append: (chunk: Uint8Array) => void): void | Promise<void>;
}

export interface FileSharer {
  /** Resolves when the share sheet closes. Neither platform reports whether the user cancelled. */
  shareFile(file: OutgoingFile): Promise<void>;
}
