import type { Clock } from '@/platform/clock';
import type { FileSystem, TransferRequest } from '@/platform/file-system';
import type { Network } from '@/platform/network';

export interface StoredFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAtMs: number;
}

/** Files by absolute path. A `Map` is one. */
export interface FileBackend {
  get(path: string): StoredFile | undefined | Promise<StoredFile | undefined>;
  set(path: string, file: StoredFile): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

export interface SimulatedFileSystem extends FileSystem {
  readBytes(path: string): Promise<StoredFile['bytes']>;
  writeBytes(path: string, bytes: StoredFile['bytes']): Promise<void>;
  isDiskFull(): boolean;
  setDiskFull(isFull: boolean): void;
}

const FREE_BYTE_COUNT = 32e9;
/** Well below the limit on a call's argument count. */
const CHUNK_BYTE_COUNT = 8192;

function toBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    binaryText += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return btoa(binaryText);
}

async function readBody({ body }: Response, onProgress?: (byteCount: number) => void): Promise<StoredFile['bytes']> {
  let byteCount = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      byteCount += chunk.length;
      onProgress?.(byteCount);
      controller.enqueue(chunk);
    },
  });
  return new Uint8Array(await new Response(body?.pipeThrough(counter)).arrayBuffer());
}

/** Keeps files in `backend` and transfers them over `network`. */
export function createSimulatedFileSystem(backend: FileBackend, network: Network, clock: Clock): SimulatedFileSystem {
  let isDiskFull = false;

  async function getFile(path: string): Promise<StoredFile> {
    const file = await backend.get(path);
    if (!file) throw new Error(`ENOENT: path ${path} does not exist`);
    return file;
  }

  async function listDescendants(directory: string): Promise<string[]> {
    return [...(await backend.keys())].filter((path) => path.startsWith(`${directory}/`));
  }

  async function writeBytes(path: string, bytes: StoredFile['bytes']): Promise<void> {
    if (isDiskFull) throw new Error(`ENOSPC: no space left to write path ${path}`);
    await backend.set(path, { bytes, modifiedAtMs: clock.now() });
  }

  const readBytes = async (path: string) => (await getFile(path)).bytes;
  const readBase64 = async (path: string) => toBase64(await readBytes(path));
  const sendRequest = ({ url, headers, signal }: TransferRequest, init?: RequestInit) =>
    network.fetch(new Request(url, { headers, signal, cache: 'no-store', ...init }));

  return {
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    readBytes,
    writeBytes,
    readBase64,
    isDiskFull: () => isDiskFull,
    setDiskFull: (isFull) => void (isDiskFull = isFull),
    exists: async (path) => (await backend.get(path)) !== undefined,
    writeBase64: (path, base64) =>
      writeBytes(
        path,
        Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
      ),
    async move(sourcePath, targetPath) {
      await backend.set(targetPath, await getFile(sourcePath));
      await backend.delete(sourcePath);
    },
    async remove(path) {
      for (const removedPath of [path, ...(await listDescendants(path))]) await backend.delete(removedPath);
    },
    async listFiles(directory) {
      const names = (await listDescendants(directory)).map((path) => path.slice(directory.length + 1));
      const entries = names
        .filter((name) => !name.includes('/'))
        .map(async (name) => {
          const file = await backend.get(`${directory}/${name}`);
          return file ? [{ name, byteCount: file.bytes.length, modifiedAtMs: file.modifiedAtMs }] : [];
        });
      return (await Promise.all(entries)).flat();
    },
    setModifiedAt: async (path, modifiedAtMs) =>
      void (await backend.set(path, { ...(await getFile(path)), modifiedAtMs })),
    getFreeByteCount: async () => (isDiskFull ? 0 : FREE_BYTE_COUNT),
    getUri: async (path) => `data:image/jpeg;base64,${await readBase64(path)}`,
    async upload(request) {
      const body = new FormData();
      body.append('file', new Blob([await readBytes(request.path)], { type: 'image/jpeg' }), 'photo.jpg');
      const response = await sendRequest(request, { method: 'PUT', body });
      return { status: response.status, body: await response.text() };
    },
    async download(request) {
      const response = await sendRequest(request);
      if (response.status === 200) await writeBytes(request.path, await readBody(response, request.onProgress));
      return response.status;
    },
  };
}
