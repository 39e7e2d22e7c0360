export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** Loads the whole file into memory, so check `sizeBytes` first. */
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentsService {
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Asks where to save `text` as UTF-8. Resolves to false if the user cancels. */
  saveCsv(fileName: string, text: string): Promise<boolean>;
}
