import type { Account } from '@tapak/core/api/people';
import type { IsoDate } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, DateTimeField, Notice } from '../../../../shared/components';
import { useFormatters, useOfficeToday } from '../../../../shared/hooks';

interface DeactivationDialogProps {
  account: Account;
  onConfirm(lastDay: IsoDate | undefined): Promise<unknown>;
  onClose(): void;
}

function classifyLastDay(lastDay: IsoDate, today: IsoDate): 'past' | 'today' | 'future' {
  if (lastDay === today) return 'today';
  return lastDay < today ? 'past' : 'future';
}

/** Sets the last day or, where there is one, corrects it. */
export function DeactivationDialog({
  account,
  onConfirm,
  onClose,
}: DeactivationDialogProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { formatDate } = useFormatters();
  const today = useOfficeToday();
  // Left undefined, the server takes today at the person's office.
  const [chosenDate, setChosenDate] = useState(account.lastDay ?? undefined);
  const lastDay = chosenDate ?? today;
  const isCorrection = account.lastDay !== null;
  const effect = account.active ? classifyLastDay(lastDay, today) : 'inactive';
  return (
    <ConfirmDialog
      destructive={!isCorrection}
      title={t(isCorrection ? 'deactivation.changeLastDay' : 'deactivation.title')}
      message={t('deactivation.message', { name: account.fullName })}
      confirmLabel={t(isCorrection ? 'common:save' : 'deactivation.action')}
      onConfirm={() => onConfirm(chosenDate)}
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        label={t('fields.lastDay')}
        value={lastDay}
        maxDate={account.active ? undefined : today}
        onChange={setChosenDate}
      />
      <Notice
        tone={effect === 'future' ? 'primary' : 'warning'}
        message={t(`deactivation.effect.${effect}`, { date: formatDate(lastDay, 'long') })}
      />
    </ConfirmDialog>
  );
}
