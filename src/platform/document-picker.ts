export interface PickedDocument {
  name: string;
  /** Null when the provider does not report it. */
  byteCount: number | null;
  /** May download the file from a cloud drive, so check `byteCount` first. Call it at most once. */
  readBase64(): Promise<string>;
}

/** The system file picker. It needs no permission. */
export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
