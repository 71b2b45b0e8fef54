// Stand-ins for the Expo modules that have no Jest mock of their own, built from their types and docs.

const secrets = new Map();
const undecryptable = new Set();

const checkKey = (key) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
};

export const secureStore = {
  getItemAsync: async (key) => {
    checkKey(key);
    if (undecryptable.has(key)) throw new Error(`Could not decrypt the value for key '${key}'`);
    return secrets.get(key) ?? null;
  },
  setItemAsync: async (key, value) => {
    checkKey(key);
    undecryptable.delete(key);
    secrets.set(key, value);
  },
  deleteItemAsync: async (key) => {
    undecryptable.delete(key);
    secrets.delete(key);
  },
  /** As after a restore from a backup. */
  loseKey: () => secrets.forEach((_value, key) => undecryptable.add(key)),
};

const device = { permission: { status: 'granted', granted: true }, lastResponse: null };

export const notifications = {
  device,
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => device.permission,
  requestPermissionsAsync: async () => device.permission,
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: () => device.lastResponse,
  clearLastNotificationResponse: () => (device.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
};

const files = new Map();

class StoredFile {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  get name() {
    return this.uri.split('/').pop();
  }

  delete() {
    files.delete(this.uri);
  }

  get content() {
    return files.get(this.uri);
  }

  create({ overwrite = false } = {}) {
    if (files.has(this.uri) && !overwrite) throw new Error('The file already exists');
    files.set(this.uri, '');
  }

  write(content) {
    files.set(this.uri, content);
  }

  async move(destination, options) {
    destination.create(options);
    destination.write(this.content);
    files.delete(this.uri);
  }
}

const cache = {
  toString: () => 'file:///cache',
  list: () => [...files.keys()].map((uri) => new StoredFile(uri)),
};

export const fileSystem = { File: StoredFile, Paths: { cache } };

export const print = {
  printToFileAsync: jest.fn(async ({ html }) => {
    files.set('file:///cache/Print/1.pdf', html);
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  }),
};

export const sharing = {
  shareAsync: jest.fn(async (uri) => {
    if (!files.has(uri)) throw new Error('Not allowed to read file under given URL');
  }),
};
