/** The part of expo-file-system that the services use, over `files`, with its documented errors. */
export const files = new Map<string, string>();
export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get descendantUris() {
    return [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.descendantUris.length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.descendantUris) files.delete(uri);
  }
}

export class File extends Entry {
  get size() {
    return files.get(this.uri)?.length ?? null;
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    files.set(this.uri, '');
  }

  write(content: string, options?: { encoding: string }) {
    files.set(this.uri, options?.encoding === 'base64' ? atob(content) : content);
  }

  async copy(destination: File) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    destination.create();
    destination.write(files.get(this.uri));
  }

  async base64() {
    return btoa(files.get(this.uri));
  }

  async bytes() {
    return new TextEncoder().encode(files.get(this.uri));
  }
}

export class Directory extends Entry {
  create = jest.fn();

  list() {
    return this.descendantUris.map((uri) => new File(uri));
  }
}
