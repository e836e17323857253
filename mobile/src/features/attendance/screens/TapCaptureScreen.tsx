import { formatError } from '@tapak/core/errors/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryFallback } from '../../../shared/components';
import { useLanguage, usePorts } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { CaptureFlow } from '../components/capture/CaptureFlow';
import { CaptureFrame } from '../components/capture/CaptureFrame';
import { useGetScheduleOverviewQuery } from '../services/attendanceEndpoints';

export function TapCaptureScreen({ route }: ScreenProps<'TapCapture'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation('attendance');
  const language = useLanguage();
  const { integrity, camera } = usePorts();
  const query = useGetScheduleOverviewQuery();
  const overview = query.currentData;

  if (!integrity || !camera) {
    return (
      <CaptureFrame kind={kind}>
        <Notice icon="cellphone" title={t('today.usePhone')} message={t('today.usePhoneHint')} />
      </CaptureFrame>
    );
  }
  if (!overview?.office) {
    return (
      <CaptureFrame kind={kind}>
        {overview ? (
          <Notice tone="warning" message={formatError('no_office', {}, language)} />
        ) : (
          <QueryFallback query={query} skeletonHeights={[320, 72]} />
        )}
      </CaptureFrame>
    );
  }
  return (
    <CaptureFlow
      kind={kind}
      overview={overview}
      office={overview.office}
      integrity={integrity}
      camera={camera}
    />
  );
}
