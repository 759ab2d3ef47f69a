import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDeviceServices } from '../src/device/deviceServices';
import type { Services } from '../src/services/Services';
import { enableFontScaleOverride } from './browserFontScale';
import DevApp from './DevApp';
import { createDevServices } from './devServices';
import { parseSettings } from './settings';

async function loadServices(): Promise<Services> {
  // Expo inlines only variables that are written out as `process.env.EXPO_PUBLIC_NAME`.
  const environment = {
    billing: process.env.EXPO_PUBLIC_BILLING,
    storage: process.env.EXPO_PUBLIC_STORAGE,
    workspace: process.env.EXPO_PUBLIC_WORKSPACE,
  };
  const queryString = Platform.OS === 'web' ? window.location.search : '';
  const deviceServices = createDeviceServices();
  const start = performance.now();
  const services = await createDevServices(deviceServices, parseSettings(environment, queryString));
  // bench/screens subtracts this duration from the launch time.
  performance.measure('seeding', { start, end: performance.now() });
  return services;
}

if (Platform.OS === 'web') enableFontScaleOverride();

const servicesPromise = loadServices();

registerRootComponent(() => createElement(DevApp, { servicesPromise }));
