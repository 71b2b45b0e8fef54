import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { secureApiUrl } from '@/services/api/secureApiUrl';
import { deviceServices } from '@/services/device/deviceServices';
import { devicePush } from '@/services/push/devicePush';

const services = {
  ...deviceServices(secureApiUrl(process.env.EXPO_PUBLIC_API_URL)),
  push: devicePush(),
};

registerRootComponent(() => createElement(App, { services }));
