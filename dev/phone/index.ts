// The dev entry for a development build on a real phone: the real adapters against the dev
// server, with the polling PushGateway and an optional stand-in position.
import { createApp } from '@tapak/mobile/src/app/createApp';
import { createDevicePorts } from '@tapak/mobile/src/device/createDevicePorts';
import { readDeviceSettings } from '@tapak/mobile/src/device/embeddedSettings';
import type { Ports } from '@tapak/mobile/src/ports';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createSessionClient } from '../app/createSessionClient';
import { createStandInLocation } from '../app/stand-ins/location';
import { createPollingPushGateway } from '../app/stand-ins/pushGateway';

const devicePorts = createDevicePorts(readDeviceSettings());
const client = createSessionClient(devicePorts.apiUrl, devicePorts.tokenStorage);

const locationChoices = [
  { name: 'Position: real GPS', source: devicePorts.location },
  { name: 'Position: at the office', source: createStandInLocation(client, () => 'at_office') },
  { name: 'Position: 250 m away', source: createStandInLocation(client, () => 'away') },
];
let activeLocation = devicePorts.location;

void registerDevMenuItems(
  locationChoices.map(({ name, source }) => ({
    name,
    shouldCollapse: true,
    callback() {
      activeLocation = source;
    },
  })),
);

const ports: Ports = {
  ...devicePorts,
  location: {
    requestAccess: () => activeLocation.requestAccess(),
    checkAccess: () => activeLocation.checkAccess(),
    watchPosition: (onFix, onError) => activeLocation.watchPosition(onFix, onError),
  },
  pushGateway: createPollingPushGateway(client, devicePorts.tokenStorage),
};

registerRootComponent(createApp(ports));
