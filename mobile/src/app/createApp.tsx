import { useEffect, type ComponentType, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { Ports } from '../ports';

export function createApp(ports: Ports): ComponentType {
  return function TapakApp(): ReactElement {
    useEffect(() => ports.hideSplash(), []);
    return <Text>Tapak</Text>;
  };
}
