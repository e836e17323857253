import { createApp } from '@tapak/mobile/src/app/createApp';
import type { ComponentType } from 'react';
import { FullWidthLayout } from './panel/FullWidthLayout';
import './panel/panel.css';
import { PhoneLayout } from './panel/PhoneLayout';
import { createStandInPorts } from './stand-ins/createStandInPorts';
import { exposeStandIns } from './stand-ins/exposeStandIns';
import { settingsStore } from './stand-ins/stores';

const WIDE_WINDOW_QUERY = '(min-width: 900px)';

function createDevApp(): ComponentType {
  exposeStandIns();
  return createApp(createStandInPorts());
}

/**
 * The app sizes itself by its window, so the phone layout loads this entry again in an iframe.
 * The layout is chosen once per page load.
 */
export function createDevRoot(): ComponentType {
  const { layout } = settingsStore.getValue();
  const isFramed = window.self !== window.top;
  if (isFramed || layout === 'app_only') return createDevApp();

  const wideWindow = window.matchMedia(WIDE_WINDOW_QUERY);
  if (layout === 'phone' && wideWindow.matches) {
    wideWindow.addEventListener('change', () => window.location.reload());
    return PhoneLayout;
  }

  const DevApp = createDevApp();
  return function DevRoot() {
    return (
      <FullWidthLayout>
        <DevApp />
      </FullWidthLayout>
    );
  };
}
