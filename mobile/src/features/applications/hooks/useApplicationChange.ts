import type { ApplicationDetail } from '@tapak/core/api/applications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { postToast } from '../../../shared/components';
import { usePorts } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';
import {
  useChangeApplicationMutation,
  useLazyGetApplicationQuery,
  type ApplicationChange,
} from '../services/applicationEndpoints';

/** The timeline event that each action stores, and the permission that it needs. */
const ACTIONS = {
  approve: { event: 'approved', permission: 'canDecide' },
  reject: { event: 'rejected', permission: 'canDecide' },
  cancel: { event: 'cancelled', permission: 'canCancel' },
  end: { event: 'ended', permission: 'canEnd' },
} as const;
export type ApplicationAction = keyof typeof ACTIONS;

/**
 * Returns a function that sends a change and reports its outcome in a toast. It rejects with an
 * `ApiFailure` only where a retry can still succeed.
 */
export function useApplicationChange(
  { id, timeline }: ApplicationDetail,
  action: ApplicationAction,
): (change: ApplicationChange) => Promise<void> {
  const { t } = useTranslation('applications');
  const { playHaptic } = usePorts();
  const userId = useCurrentUser().id;
  const [changeApplication] = useChangeApplicationMutation();
  const [reloadApplication] = useLazyGetApplicationQuery();
  const [initialEventCount] = useState(timeline.length);
  const { event, permission } = ACTIONS[action];

  function includesOwnChange(application: ApplicationDetail): boolean {
    const newEntries = application.timeline.slice(initialEventCount);
    return newEntries.some((entry) => entry.actorId === userId && entry.action === event);
  }

  function reportSuccess(): void {
    playHaptic('success');
    postToast(t(`${action}.done`));
  }

  return async function sendChange(change) {
    const { error } = await changeApplication({ ...change, id });
    if (!error) return reportSuccess();

    // This attempt or an earlier one may have been stored, with only its response lost.
    const { data: reloaded } = await reloadApplication(id);
    if (reloaded && includesOwnChange(reloaded)) return reportSuccess();
    if (!reloaded || reloaded[permission]) throw error;
    postToast(t('detail.superseded'), { tone: 'warning', message: t('detail.supersededMessage') });
  };
}
