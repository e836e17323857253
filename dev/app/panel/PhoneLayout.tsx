import { type ReactElement, useEffect, useRef, useState } from 'react';
import { DevPanel } from './DevPanel';

const URL_SYNC_INTERVAL_MS = 300;

/** The app in a phone-sized iframe, with the panel beside it. */
export function PhoneLayout(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.href);

  // Copies the iframe's URL to the address bar, so that a reload opens the same screen.
  useEffect(() => {
    let lastFrameUrl = initialUrl;
    const timer = setInterval(() => {
      const frameUrl = frameRef.current?.contentDocument?.URL;
      if (!frameUrl?.startsWith(window.location.origin) || frameUrl === lastFrameUrl) return;
      lastFrameUrl = frameUrl;
      window.history.replaceState(null, '', frameUrl);
    }, URL_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [initialUrl]);

  return (
    <div className="dev-phone-layout">
      <iframe ref={frameRef} title="Tapak" src={initialUrl} />
      <DevPanel />
    </div>
  );
}
