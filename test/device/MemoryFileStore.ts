import type { FileStore } from '@appTypes/Device';

export interface MemoryFile {
  /** A view of a larger buffer, so that appending does not copy the file. */
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: Date;
}

function resizeBytes(bytes: Uint8Array<ArrayBuffer>, length: number) {
  if (length <= bytes.buffer.byteLength) {
    return new Uint8Array(bytes.buffer, 0, length);
  }
  const grown = new Uint8Array(new ArrayBuffer(2 * length), 0, length);
  grown.set(bytes);
  return grown;
}

/** Rejects the calls on which the phone's file systems misbehave. */
export class MemoryFileStore implements FileStore {
  freeBytes = 8e9;

  constructor(readonly files = new Map<string, MemoryFile>()) {}

  async writeBytes(name: string, bytes: Uint8Array, offset: number) {
    const existing = this.files.get(name)?.bytes ?? new Uint8Array(0);
    if (offset > existing.length) {
      throw new Error(`Offset ${offset} is beyond the end of ${name}`);
    }
    if (bytes.length > this.freeBytes) {
      throw new Error(`ENOSPC: cannot write ${bytes.length} bytes to ${name}`);
    }
    const length = Math.max(existing.length, offset + bytes.length);
    const resized = resizeBytes(existing, length);
    resized.set(bytes, offset);
    this.files.set(name, { bytes: resized, modifiedAt: new Date() });
  }

  async readBytes(
    name: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const bytes = this.getBytes(name);
    if (offset + length > bytes.length) {
      throw new Error(`Range ${offset}+${length} is beyond the end of ${name}`);
    }
    return bytes.slice(offset, offset + length);
  }

  async getFileSize(name: string) {
    return this.files.get(name)?.bytes.length ?? 0;
  }

  async deleteFile(name: string) {
    this.files.delete(name);
  }

  async listFiles() {
    return Array.from(this.files, ([name, { bytes, modifiedAt }]) => ({
      name,
      sizeBytes: bytes.length,
      modifiedAt,
    }));
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  getUri(name: string) {
    return `memory://${name}`;
  }

  getBytes(name: string) {
    const file = this.files.get(name);
    if (!file) {
      throw new Error(`ENOENT: ${name}`);
    }
    return file.bytes;
  }
}
