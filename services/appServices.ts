import type { AxiosAdapter } from 'axios';

import type { PushService } from './push/pushService';
import type { KeyValueStore, SecretStore } from './storage/stores';

export interface NetworkWatcher {
  /** Calls back whenever the connection changes. It is a hint: only a request can tell for sure. */
  onChange(listener: () => void): () => void;
}

export interface Sharing {
  /** Shared files can hold wages, so none outlasts its author's sign-in. */
  removeFiles(): Promise<void>;
  sharePdf(name: string, html: string): Promise<void>;
  shareCsv(name: string, bytes: Uint8Array): Promise<void>;
  shareWorkbook(name: string, bytes: Uint8Array): Promise<void>;
}

/** Everything outside the app's own code. An entry point builds these and hands them in. */
export interface AppServices {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket(url: string): WebSocket;
  network: NetworkWatcher;
  storage: KeyValueStore;
  secrets: SecretStore;
  push: PushService;
  sharing: Sharing;
  /** The phone's own clock, which may be wrong. */
  now(): number;
}
