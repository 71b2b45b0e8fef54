import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import * as SecureStore from 'expo-secure-store';

import type { AppServices } from '../appServices';
import { networkWatcher } from './networkWatcher';
import { shareSheet } from './shareSheet';

/** The phone's own network, storage, share sheet and clock. */
export const deviceServices = (apiUrl: string): Omit<AppServices, 'push'> => ({
  apiUrl,
  httpAdapter: getAdapter('xhr'),
  openSocket: (url) => new WebSocket(url),
  network: networkWatcher(apiUrl),
  storage: AsyncStorage,
  secrets: SecureStore,
  sharing: shareSheet,
  now: Date.now,
});
