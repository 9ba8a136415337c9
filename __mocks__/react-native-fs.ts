import fs from 'node:fs';
import { tmpdir } from 'node:os';

const container = fs.mkdtempSync(`${tmpdir()}/offing-`);
afterEach(() => fs.rmSync(container, { recursive: true, force: true }));

/** Real files. Where the platforms differ, it follows the stricter one. */
export default {
  DocumentDirectoryPath: `${container}/Documents`,
  CachesDirectoryPath: `${container}/Caches`,
  exists: async (path: string) => fs.existsSync(path),
  stat: async (path: string) => fs.statSync(path),
  mkdir: async (path: string) => fs.mkdirSync(path, { recursive: true }),
  /** Recursive, and rejects for a missing path. */
  unlink: async (path: string) => fs.rmSync(path, { recursive: true }),
  /** iOS rejects an existing destination. */
  copyFile: async (path: string, destination: string) =>
    fs.copyFileSync(path, destination, fs.constants.COPYFILE_EXCL),
  getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 8e9 }),

  async readDir(path: string) {
    return fs.readdirSync(path).map(name => {
      const { size, mtimeMs } = fs.statSync(`${path}/${name}`);
      return { name, size, mtime: new Date(mtimeMs) };
    });
  },

  async read(
    path: string,
    length: number,
    position: number,
    encoding: BufferEncoding = 'utf8',
  ) {
    return fs
      .readFileSync(path)
      .toString(encoding, position, position + length);
  },

  async write(
    path: string,
    contents: string,
    position: number,
    encoding: BufferEncoding = 'utf8',
  ) {
    const descriptor = fs.openSync(path, fs.existsSync(path) ? 'r+' : 'w');
    fs.writeSync(descriptor, contents, position, encoding);
    fs.closeSync(descriptor);
  },
};
