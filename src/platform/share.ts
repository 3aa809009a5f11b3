export interface SharedText {
  /** Becomes the subject when the text is sent by email. */
  title: string;
  text: string;
}

export interface SharedFile {
  /**
   * An absolute path, without `file://`, whose last segment is the name that the recipient sees. It must be inside
   * the app's cache directory, the only one that Android's file provider exposes to other apps.
   */
  path: string;
  mimeType: string;
}

/** The system share sheet. Each method resolves when the sheet closes, whether or not the user chose an app. */
export interface Share {
  shareText(content: SharedText): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
