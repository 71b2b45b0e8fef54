import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { deviceServices } from '@/services/device/deviceServices';

import { browserStandIns } from './browserStandIns';
import { fakePush } from './fakePush';
import { keepScreensLaidOut } from './keepScreensLaidOut';

const isBrowser = Platform.OS === 'web';
if (isBrowser) keepScreensLaidOut();

// The dev server runs on the machine that served this bundle.
const host = isBrowser
  ? location.hostname
  : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 4000;

const services = {
  ...deviceServices(`http://${host}:${port}`),
  ...(isBrowser && browserStandIns),
  push: fakePush(),
};

registerRootComponent(() => createElement(App, { services }));
