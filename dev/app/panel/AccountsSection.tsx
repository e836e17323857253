import { type Role, ROLES } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { BASE_PATH } from '../addresses';
import { fetchAccounts, type SampleAccount, signInAs } from '../devServerClient';
import { type RunCommand, usePolledValue } from './hooks';

const ROLE_LABELS: Record<Role, string> = {
  official: 'Official',
  secretary: 'Secretary',
  head: 'Head',
  monitor: 'Monitor',
  admin: 'Administrator',
};

async function switchAccount(account: SampleAccount): Promise<void> {
  await signInAs(account);
  // The open screen may not exist for the new role.
  window.history.replaceState(null, '', `${BASE_PATH}/`);
}

export function AccountsSection({ runCommand }: { runCommand: RunCommand }): ReactElement {
  const accounts = usePolledValue(fetchAccounts)?.items ?? [];
  const firstPerRole = ROLES.flatMap((role) => accounts.find((item) => item.role === role) ?? []);
  const otherAccounts = accounts.filter((account) => !firstPerRole.includes(account));

  function renderAccount(account: SampleAccount): ReactElement {
    return (
      <button
        key={account.employeeId}
        className="dev-account"
        title={`${account.employeeId} / ${account.password}`}
        onClick={() => runCommand(() => switchAccount(account))}
      >
        <b>{ROLE_LABELS[account.role]}</b>
        <span>{account.fullName}</span>
        <small>{account.regionName}</small>
      </button>
    );
  }

  return (
    <section>
      <h2>Sample accounts</h2>
      {accounts.length === 0 && <p>Waiting for the dev server…</p>}
      {firstPerRole.map(renderAccount)}
      {otherAccounts.length > 0 && (
        <details>
          <summary>{otherAccounts.length} more</summary>
          {otherAccounts.map(renderAccount)}
        </details>
      )}
    </section>
  );
}
