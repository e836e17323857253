import { registerRootComponent } from 'expo';
import { createApp } from './src/app/createApp';
import { createDevicePorts } from './src/device/createDevicePorts';
import { readDeviceSettings } from './src/device/embeddedSettings';

registerRootComponent(createApp(createDevicePorts(readDeviceSettings())));
