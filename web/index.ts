import './src/configureZod';

import { createApp } from '@tapak/mobile/src/app/createApp';
import { registerRootComponent } from 'expo';
import appConfig from './app.json';
import { createBrowserPorts } from './src/createBrowserPorts';

const ports = createBrowserPorts({
  apiUrl: window.location.origin,
  basePath: appConfig.expo.experiments.baseUrl,
});

registerRootComponent(createApp(ports));
