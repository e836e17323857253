import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { DevPanel } from './DevPanel';

/** The app at the window's width, under a slim bar that unfolds the panel. */
export function FullWidthLayout({ children }: PropsWithChildren): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <div className="dev-full-width-layout">
      <button
        className="dev-bar"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        {isPanelOpen ? 'Close dev panel' : 'Dev panel'}
      </button>
      <div className="dev-app">{children}</div>
      {isPanelOpen && <DevPanel />}
    </div>
  );
}
