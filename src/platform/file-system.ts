export interface FileEntry {
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** Rejects the transfer when it aborts. Transfers have no timeout of their own. */
  signal: AbortSignal;
}

export interface DownloadRequest extends TransferRequest {
  /** Receives the count of bytes saved so far. */
  onProgress?(byteCount: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Paths are absolute and have no `file://` prefix. Every write creates the missing parent directories. */
export interface FileSystem {
  /** iOS moves this directory when the app updates, so never store a path that includes it. */
  documentsDirectory: string;
  /** For temporary and shared files. The system may empty it while the app is not running. */
  cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. Resolves when `path` does not exist. */
  remove(path: string): Promise<void>;
  /** Lists the files directly inside `directory`, or none when it does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  setModifiedAt(path: string, epochMs: number): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI that `Image` and Skia can load. */
  getUri(path: string): Promise<string>;
  /** Sends the JPEG at `path` with PUT, as the multipart field `file`. Resolves for any HTTP status. */
  upload(request: TransferRequest): Promise<UploadResponse>;
  /** Saves the response body at `path` and returns the HTTP status. The file is only meaningful when that is 200. */
  download(request: DownloadRequest): Promise<number>;
}
