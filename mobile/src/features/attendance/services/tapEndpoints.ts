import type { Tap } from '@tapak/core/api/taps';
import type { TapKind } from '@tapak/core/rules/tap';
import type { Instant } from '@tapak/core/time';
import type { IntegritySignals, LocalFile, LocationFix } from '../../../ports';
import { ATTENDANCE_TAGS } from '../../../store/rootApi';
import type { ApiRequest } from '../../../store/sendRequest';
import { attendanceEndpoints } from './attendanceEndpoints';
import { toLocationReport } from './locationReport';

interface TapAttempt {
  kind: TapKind;
  fix: LocationFix;
  signals: IntegritySignals;
  deviceTime: Instant;
}

interface TapSubmission extends TapAttempt {
  /** The same on every retry, so that the server stores one tap. */
  clientId: string;
  selfie: LocalFile;
}

function createTapRequest(attempt: TapAttempt & Partial<TapSubmission>): ApiRequest {
  const { kind, fix, signals, deviceTime, clientId, selfie } = attempt;
  const { deviceId, rooted, emulator, signalUnreadable } = signals;
  const report = toLocationReport(fix, signals);
  const fields = {
    ...report,
    mockApps: report.mockApps.join(','),
    deviceTime: new Date(deviceTime).toISOString(),
    kind,
    clientId,
    deviceId,
    rooted,
    emulator,
    signalUnreadable,
  };
  return {
    url: '/taps',
    method: 'POST',
    multipart: { fields, files: { selfie: selfie ? [selfie] : [] } },
  };
}

const tapEndpoints = attendanceEndpoints.injectEndpoints({
  endpoints: (build) => ({
    submitTap: build.mutation<Tap, TapSubmission>({
      query: createTapRequest,
      invalidatesTags: ATTENDANCE_TAGS,
      // Home shows the stored tap at once, so that it does not offer the same tap while it reloads.
      async onQueryStarted(_submission, { dispatch, queryFulfilled }) {
        const tap = (await queryFulfilled.catch(() => null))?.data;
        if (!tap) return;
        dispatch(
          attendanceEndpoints.util.updateQueryData('getScheduleOverview', undefined, (overview) => {
            if (overview.today.date !== tap.date) return;
            overview.today[`${tap.kind}Tap`] = tap;
            overview.today.state = tap.kind;
            overview.lastTap = tap;
          }),
        );
      },
    }),
    /** Always refused. It makes the server store the security event. */
    reportMockAttempt: build.mutation<unknown, TapAttempt>({
      query: createTapRequest,
      // The regency may have allowed the app since the overview was loaded.
      invalidatesTags: ['Today'],
    }),
  }),
});

export const { useSubmitTapMutation, useReportMockAttemptMutation } = tapEndpoints;
