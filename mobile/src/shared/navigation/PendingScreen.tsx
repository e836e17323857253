import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '../components';

export function PendingScreen(): ReactElement {
  return <ScreenFrame title={useRoute().name} />;
}
