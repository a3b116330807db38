const CACHE_URI = "file:///cache/";

/**
 * Replaces expo-file-system 57 in the current module registry with an in-memory version, and
 * returns its state. `content://` URIs behave as in the library's Android source: a write does not
 * truncate, a duplicate name is numbered, and lost access looks like absence.
 */
export function mockFileSystem() {
  const directories = new Set([CACHE_URI]);
  const files = new Map();
  let documentCount = 0;

  const isDocumentUri = (uri) => uri.startsWith("content://");
  const isAccessible = (uri) => !isDocumentUri(uri) || state.hasDocumentAccess;
  const getRecord = (uri) => (isAccessible(uri) ? files.get(uri) : undefined);
  const joinUri = (parent, name) => (name ? parent.uri + encodeURIComponent(name) : parent);
  const listChildren = (directoryUri) =>
    [...files].filter(([uri, file]) => isAccessible(uri) && file.directoryUri === directoryUri);

  function createDocumentUri(directoryUri, name) {
    documentCount += 1;
    const id = directoryUri.includes("externalstorage")
      ? `primary:Documents/${name}`
      : `acc=1;doc=${documentCount}`;
    return `${directoryUri}document/${encodeURIComponent(id)}`;
  }

  const state = {
    files,
    hasDocumentAccess: true,
    isDiskFull: false,
    readCount: 0,
    pickDirectory: jest.fn(),
    onListDisplayNames() {},
    addDirectory: (uri) => directories.add(uri),
    addFile(uri, text, attributes) {
      files.set(uri, { bytes: Buffer.from(text), lastModified: Date.now(), ...attributes });
      return uri;
    },
    addDocument: (directoryUri, name, text, attributes) =>
      state.addFile(createDocumentUri(directoryUri, name), text, {
        directoryUri,
        name,
        ...attributes
      }),
    readText: (uri) => files.get(uri)?.bytes.toString(),
    listNames: (directoryUri) => listChildren(directoryUri).map(([, { name }]) => name)
  };

  class File {
    constructor(parent, name) {
      this.uri = joinUri(parent, name);
    }
    get exists() {
      return getRecord(this.uri) !== undefined;
    }
    get size() {
      const record = getRecord(this.uri);
      return record ? (record.size ?? record.bytes.length) : null;
    }
    get lastModified() {
      return getRecord(this.uri)?.lastModified ?? 0;
    }
    async text() {
      state.readCount += 1;
      return getRecord(this.uri).bytes.toString();
    }
    write(text) {
      if (state.isDiskFull) throw new Error("ENOSPC");
      if (isDocumentUri(this.uri)) {
        const record = getRecord(this.uri);
        const bytes = Buffer.from(text);
        record.bytes = Buffer.concat([bytes, record.bytes.subarray(bytes.length)]);
        record.lastModified = Date.now();
        return;
      }
      const directoryUri = this.uri.replace(/[^/]+$/, "");
      if (!directories.has(directoryUri)) throw new Error(`ENOENT: ${directoryUri}`);
      state.addFile(this.uri, text, { directoryUri });
    }
    async copy(destination, { overwrite } = {}) {
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
      destination.write(getRecord(this.uri).bytes.toString());
    }
    delete() {
      if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }

  class Directory {
    static async pickDirectoryAsync() {
      return new Directory(await state.pickDirectory());
    }
    constructor(parent, name) {
      this.uri = joinUri(parent, name).replace(/\/?$/, "/");
    }
    get exists() {
      return isAccessible(this.uri) && directories.has(this.uri);
    }
    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      directories.add(this.uri);
    }
    createFile(name) {
      const isTaken = state.listNames(this.uri).includes(name);
      return new File(state.addDocument(this.uri, isTaken ? name.replace(".", " (1).") : name, ""));
    }
    list() {
      return listChildren(this.uri).map(([uri]) => new File(uri));
    }
    info() {
      state.onListDisplayNames();
      return { exists: true, files: state.listNames(this.uri) };
    }
    delete() {
      if (!directories.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
      listChildren(this.uri).forEach(([uri]) => files.delete(uri));
    }
  }

  const Paths = { cache: new Directory(CACHE_URI) };
  jest.doMock("expo-file-system", () => ({ Directory, File, Paths }));
  return state;
}
