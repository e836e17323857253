import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '../../../../shared/components';
import type { TapFailure } from '../../hooks/useTapSubmission';

export function TapFailureNotice({ failure }: { failure: TapFailure }): ReactElement {
  const { t } = useTranslation('attendance');
  switch (failure.kind) {
    case 'offline':
    case 'no_fix':
    case 'unconfirmed':
      return (
        <Notice
          tone="danger"
          title={t(`failure.${failure.kind}.title`)}
          message={t(`failure.${failure.kind}.message`)}
        />
      );
    default:
      return <FailureNotice title={t('failure.notRecorded')} error={failure} />;
  }
}
