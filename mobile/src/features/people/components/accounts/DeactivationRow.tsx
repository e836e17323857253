import type { Account } from '@tapak/core/api/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, MenuRow, Sheet, postToast } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useDeactivateUserMutation } from '../../services/peopleEndpoints';
import { DeactivationDialog } from './DeactivationDialog';

export function DeactivationRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { formatMonth } = useFormatters();
  const [deactivateUser, { data, reset }] = useDeactivateUserMutation();
  const [isOpen, setIsOpen] = useState(false);
  const finalMonthNames = data?.finalMonths.map((month) => formatMonth(month)) ?? [];
  return (
    <>
      {account.lastDay === null ? (
        <MenuRow
          icon="account-off-outline"
          tone="danger"
          title={t('deactivation.action')}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <MenuRow
          icon="calendar-edit-outline"
          title={t('deactivation.changeLastDay')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <DeactivationDialog
          account={account}
          onClose={() => setIsOpen(false)}
          onConfirm={async (lastDay) => {
            const { finalMonths } = await deactivateUser({ userId: account.id, lastDay }).unwrap();
            if (finalMonths.length === 0) postToast(t('common:saved'));
          }}
        />
      )}
      {!isOpen && finalMonthNames.length > 0 && (
        <Sheet
          title={t('deactivation.finalTitle')}
          onClose={reset}
          footer={<Button label={t('common:done')} onPress={reset} />}
        >
          <AppText color="secondary">
            {t('deactivation.finalMessage', { months: finalMonthNames.join(', ') })}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
