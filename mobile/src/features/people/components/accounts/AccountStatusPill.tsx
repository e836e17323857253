import type { Account } from '@tapak/core/api/people';
import type { Instant } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../../shared/components';
import { useFormatters, useServerMinute } from '../../../../shared/hooks';
import type { Tone } from '../../../../shared/theme';

const STATE_TONES = {
  inactive: 'neutral',
  leaving: 'warning',
  noPassword: 'warning',
  passwordExpired: 'danger',
  temporaryPassword: 'primary',
  active: 'success',
} satisfies Record<string, Tone>;

function getAccountState(account: Account, now: Instant): keyof typeof STATE_TONES {
  if (!account.active) return 'inactive';
  if (account.lastDay) return 'leaving';
  if (!account.hasPassword) return 'noPassword';
  if (!account.passwordExpiresAt) return 'active';
  return Date.parse(account.passwordExpiresAt) <= now ? 'passwordExpired' : 'temporaryPassword';
}

interface AccountStatusPillProps {
  account: Account;
  /** Renders nothing for an account that needs no attention. */
  hidesActiveState?: boolean;
}

export function AccountStatusPill({
  account,
  hidesActiveState,
}: AccountStatusPillProps): ReactElement | null {
  const { t } = useTranslation('people');
  const { formatDate } = useFormatters();
  const state = getAccountState(account, useServerMinute());
  if (hidesActiveState && state === 'active') return null;

  const date = account.lastDay ? formatDate(account.lastDay) : '';
  return <StatusPill tone={STATE_TONES[state]} label={t(`accountState.${state}`, { date })} />;
}
