import type { ReactElement } from 'react';
import { QueryFallback } from '../../../shared/components';
import { usePorts } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { CaptureFlow } from '../components/capture/CaptureFlow';
import { CaptureFrame } from '../components/capture/CaptureFrame';
import { NoOfficeNotice, PhoneRequiredNotice } from '../components/tapUnavailableNotices';
import { useGetScheduleOverviewQuery } from '../services/attendanceEndpoints';

export function TapCaptureScreen({ route }: ScreenProps<'TapCapture'>): ReactElement {
  const { kind } = route.params;
  const { integrity, camera } = usePorts();
  const query = useGetScheduleOverviewQuery();
  const overview = query.currentData;

  if (!integrity || !camera) {
    return (
      <CaptureFrame kind={kind}>
        <PhoneRequiredNotice />
      </CaptureFrame>
    );
  }
  if (!overview?.office) {
    return (
      <CaptureFrame kind={kind}>
        {overview ? (
          <NoOfficeNotice />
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
