const CACHE_URI = "file:///cache/";
const DOCUMENT_URI = "file:///documents/";

const FileMode = { ReadWrite: "rw", ReadOnly: "r", WriteOnly: "w", Append: "wa", Truncate: "wt" };

const isDocumentUri = (uri) => uri.startsWith("content://");
const getParentUri = (uri) => uri.replace(/[^/]+\/?$/, "");
const joinUri = (parent, name) => (name ? parent.uri + encodeURIComponent(name) : parent);

function overwriteBytes(bytes, newBytes, offset) {
  return Buffer.concat([
    bytes.subarray(0, offset),
    newBytes,
    bytes.subarray(offset + newBytes.length)
  ]);
}

/**
 * Replaces expo-file-system 57 in the current module registry with an in-memory version, and
 * returns its state. `content://` URIs behave as in the library's Android source: a write does not
 * truncate, a duplicate name is numbered, a document cannot be renamed, and lost access looks like
 * absence. `onDocumentCopy(record)` runs after a copy has filled a new document.
 */
export function mockFileSystem() {
  const directories = new Set([CACHE_URI, DOCUMENT_URI]);
  const files = new Map();
  let documentCount = 0;

  const isAccessible = (uri) => !isDocumentUri(uri) || state.hasDocumentAccess;
  const findRecord = (uri) => (isAccessible(uri) ? files.get(uri) : undefined);
  const listChildren = (directoryUri) =>
    [...files].filter(([uri, file]) => isAccessible(uri) && file.directoryUri === directoryUri);

  function getRecord(uri) {
    if (!findRecord(uri)) throw new Error(`${uri} does not exist`);
    return findRecord(uri);
  }

  function writeRecord(record, bytes, offset) {
    if (state.isDiskFull) throw new Error("ENOSPC");
    record.bytes = overwriteBytes(record.bytes, bytes, offset);
    record.lastModified = Date.now();
  }

  function createDocumentUri(directoryUri, name) {
    documentCount += 1;
    const id = directoryUri.includes("externalstorage")
      ? `primary:Documents/${name}`
      : `acc=1;doc=${documentCount}`;
    return `${directoryUri}document/${encodeURIComponent(id)}`;
  }

  function openHandle(record, mode) {
    if (mode === FileMode.Truncate) record.bytes = Buffer.alloc(0);
    return {
      offset: mode === FileMode.Append ? record.bytes.length : 0,
      readBytes(length) {
        state.readCount += 1;
        const bytes = record.bytes.subarray(this.offset, this.offset + length);
        this.offset += bytes.length;
        return new Uint8Array(bytes);
      },
      writeBytes(bytes) {
        if (mode === FileMode.ReadOnly) throw new Error("File opened in read-only mode");
        writeRecord(record, bytes, this.offset);
        this.offset += bytes.length;
      },
      close() {}
    };
  }

  const state = {
    files,
    hasDocumentAccess: true,
    isDiskFull: false,
    readCount: 0,
    pickDirectory: jest.fn(),
    onListDisplayNames() {},
    async onDocumentCopy() {},
    addDirectory: (uri) => directories.add(uri),
    addFile(uri, content, attributes) {
      const record = { bytes: Buffer.from(content), directoryUri: getParentUri(uri) };
      files.set(uri, { ...record, lastModified: Date.now(), ...attributes });
      return uri;
    },
    addDocument: (directoryUri, name, content, attributes) =>
      state.addFile(createDocumentUri(directoryUri, name), content, {
        directoryUri,
        name,
        ...attributes
      }),
    readText: (uri) => files.get(uri)?.bytes.toString(),
    listNames: (directoryUri) =>
      listChildren(directoryUri).map(([uri, { name }]) => name ?? new File(uri).name)
  };

  class File {
    constructor(parent, name) {
      this.uri = joinUri(parent, name);
    }
    get name() {
      return decodeURIComponent(this.uri.split("/").pop());
    }
    get exists() {
      return findRecord(this.uri) !== undefined;
    }
    get size() {
      const record = findRecord(this.uri);
      return record ? (record.size ?? record.bytes.length) : null;
    }
    get lastModified() {
      return findRecord(this.uri)?.lastModified ?? 0;
    }
    create({ overwrite } = {}) {
      if (isDocumentUri(this.uri))
        throw new Error("File.create does not work with content:// URIs");
      if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
      if (!directories.has(getParentUri(this.uri))) throw new Error(`ENOENT: ${this.uri}`);
      state.addFile(this.uri, "");
    }
    open(mode) {
      return openHandle(getRecord(this.uri), mode);
    }
    async bytes() {
      return new Uint8Array(getRecord(this.uri).bytes);
    }
    async text() {
      state.readCount += 1;
      return getRecord(this.uri).bytes.toString();
    }
    write(content) {
      if (!isDocumentUri(this.uri)) this.create({ overwrite: true });
      writeRecord(getRecord(this.uri), Buffer.from(content), 0);
    }
    async copy(destination, { overwrite } = {}) {
      const { bytes, isPipe } = getRecord(this.uri);
      state.readCount += 1;
      if (destination instanceof Directory && isDocumentUri(destination.uri)) {
        if (state.listNames(destination.uri).includes(this.name)) throw new Error("Name is taken");
        const document = destination.createFile(this.name);
        document.write(bytes);
        await state.onDocumentCopy(getRecord(document.uri));
        return;
      }
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
      // The channel of a pipe has the size 0.
      destination.write(isPipe ? "" : bytes);
    }
    async move(destination, { overwrite } = {}) {
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
      state.addFile(destination.uri, getRecord(this.uri).bytes);
      this.delete();
      this.uri = destination.uri;
    }
    rename(name) {
      if (isDocumentUri(this.uri))
        throw new Error("File.rename does not work with content:// URIs");
      const newUri = getParentUri(this.uri) + encodeURIComponent(name);
      state.addFile(newUri, getRecord(this.uri).bytes);
      this.delete();
      this.uri = newUri;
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
    get parentDirectory() {
      return new Directory(getParentUri(this.uri));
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

  const Paths = { cache: new Directory(CACHE_URI), document: new Directory(DOCUMENT_URI) };
  jest.doMock("expo-file-system", () => ({ Directory, File, FileMode, Paths }));
  return state;
}
