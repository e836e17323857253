import type { ReactElement } from 'react';
import { resetSample } from '../devServerClient';
import { settingsStore, updateSettings } from '../stand-ins/stores';
import { AccountsSection } from './AccountsSection';
import { ClockSection } from './ClockSection';
import { useServerCommand, useTabStore } from './hooks';
import { OutputSection } from './OutputSection';
import { PhoneSection } from './PhoneSection';

export function DevPanel(): ReactElement {
  const isPhoneLayout = useTabStore(settingsStore).layout === 'phone';
  const { state, runCommand } = useServerCommand();

  function toggleLayout(): void {
    updateSettings({ layout: isPhoneLayout ? 'full_width' : 'phone' });
    window.location.reload();
  }

  function confirmReset(): void {
    if (window.confirm('Discard every change to the sample regency?')) runCommand(resetSample);
  }

  return (
    <aside className="dev-panel" aria-label="Dev panel" lang="en">
      <header>
        <h1>Dev panel</h1>
        <button className="dev-wide-only" onClick={toggleLayout}>
          {isPhoneLayout ? 'Full width' : 'Phone size'}
        </button>
        <button disabled={state.kind === 'running'} onClick={confirmReset}>
          Reset the sample
        </button>
      </header>
      {state.kind === 'failed' && <p role="alert">{state.message}</p>}
      <fieldset disabled={state.kind === 'running'}>
        <AccountsSection runCommand={runCommand} />
        <PhoneSection />
        <ClockSection runCommand={runCommand} />
        <OutputSection />
      </fieldset>
    </aside>
  );
}
