/** An in-memory expo-file-system that throws where the module's Swift and Kotlin sources throw. */

export const disk = {
  containerUri: "",
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  freeBytes: 0,
  /** Writes to a matching URI store half of their bytes, and moves to one throw. */
  failingUriPattern: null as RegExp | null,
};

export function resetDisk() {
  disk.containerUri = "file:///containers/first";
  disk.files = new Map();
  disk.directories = new Set([Paths.document.uri, Paths.cache.uri]);
  disk.freeBytes = 64e9;
  disk.failingUriPattern = null;
}

/** Renames the app's container, as an iOS update does. */
export function moveContainer(containerUri: string) {
  const rebaseUri = (uri: string) => uri.replace(disk.containerUri, containerUri);
  disk.files = new Map([...disk.files].map(([uri, bytes]) => [rebaseUri(uri), bytes]));
  disk.directories = new Set([...disk.directories].map(rebaseUri));
  disk.containerUri = containerUri;
}

export function listCacheFiles() {
  return [...disk.files.keys()].filter((uri) => uri.startsWith(Paths.cache.uri));
}

type PathSegment = string | { uri: string };

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

export const Paths = {
  get document() {
    return new Directory(disk.containerUri, "Documents");
  },
  get cache() {
    return new Directory(disk.containerUri, "Caches");
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  join: (...segments: PathSegment[]) =>
    segments.map((segment) => (typeof segment === "string" ? segment : segment.uri)).join("/"),
};

class Entry {
  uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = Paths.join(...segments);
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf("/")));
  }
}

function prepareDestination(entry: File | Directory, { intermediates = false, overwrite = false }) {
  if (entry.exists && !overwrite) throw new Error(`${entry.uri} already exists`);
  if (entry.parentDirectory.exists) return;
  if (!intermediates) throw new Error(`The parent of ${entry.uri} does not exist`);
  entry.parentDirectory.create({ intermediates });
}

export class Directory extends Entry {
  get exists() {
    return disk.directories.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    prepareDestination(this, { intermediates, overwrite: idempotent });
    disk.directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    disk.directories.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return Uint8Array.from(disk.files.get(this.uri));
  }

  async bytes() {
    return this.bytesSync();
  }

  create(options = {}) {
    prepareDestination(this, options);
    disk.files.set(this.uri, new Uint8Array());
  }

  write(bytes: Uint8Array) {
    disk.files.set(this.uri, disk.failingUriPattern?.test(this.uri) ? bytes.slice(0, bytes.length / 2) : bytes);
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async copy(destination: File, options = {}) {
    if (disk.failingUriPattern?.test(destination.uri)) throw new Error("No space left on device");
    prepareDestination(destination, options);
    destination.write(this.bytesSync());
  }

  async move(destination: File, options = {}) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  open() {
    const handle = {
      offset: 0,
      readBytes: (length: number) => this.bytesSync().slice(handle.offset, (handle.offset += length)),
      writeBytes: (bytes: Uint8Array) => this.write(Buffer.concat([this.bytesSync(), bytes])),
      close: () => {},
    };
    return handle;
  }
}

export function writeCacheFile(path: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}
