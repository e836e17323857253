import type { ApplicationDetail } from '@tapak/core/api/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../../shared/components';
import type { ApplicationAction } from '../../hooks/useApplicationChange';

interface ApplicationButtonsProps {
  application: ApplicationDetail;
  onSelect(action: ApplicationAction): void;
}

export function ApplicationButtons({
  application: { canDecide, canCancel, canEnd },
  onSelect,
}: ApplicationButtonsProps): ReactElement {
  const { t } = useTranslation('applications');
  return (
    <ButtonRow>
      {canCancel && (
        <Button variant="danger" label={t('cancel.action')} onPress={() => onSelect('cancel')} />
      )}
      {canEnd && <Button variant="tonal" label={t('end.action')} onPress={() => onSelect('end')} />}
      {canDecide && (
        <Button variant="danger" label={t('reject.action')} onPress={() => onSelect('reject')} />
      )}
      {canDecide && <Button label={t('approve.action')} onPress={() => onSelect('approve')} />}
    </ButtonRow>
  );
}
