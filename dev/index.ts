import '@expo/metro-runtime';
import '@tapak/web/src/configureZod';

import { registerRootComponent } from 'expo';
import { createDevRoot } from './app/createDevRoot';

registerRootComponent(createDevRoot());
