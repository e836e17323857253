import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiFailure } from './apiFailure';
import { selectIsOnline } from './environmentSlice';
import { sendRequest, type ApiRequest, type ThunkServices } from './sendRequest';
import { selectToken, signedOut, versionRejected } from './sessionSlice';

/** Data older than this is requested again when a screen that shows it opens or regains focus. */
export const STALE_AFTER_SECONDS = 10;

/** The tags of everything derived from settled days. Invalidate them when a day's facts change. */
export const ATTENDANCE_TAGS = [
  'Today',
  'History',
  'Dashboard',
  'Report',
  'Review',
  'Reminder',
] as const;

type RequestState = Parameters<typeof selectToken>[0] & Parameters<typeof selectIsOnline>[0];

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (request, api) => {
  const getState = api.getState as () => RequestState;
  if (!selectIsOnline(getState())) return { error: { kind: 'offline' } };

  const sentToken = selectToken(getState());
  const result = await sendRequest(request, api.extra as ThunkServices);
  if (result.error?.kind === 'rejected') {
    const { code, details } = result.error;
    // A late 401 for an earlier session must not end the current one.
    const isCurrentSession = sentToken !== null && sentToken === selectToken(getState());
    if (code === 'session_ended' && isCurrentSession) api.dispatch(signedOut('expired'));
    if (code === 'app_outdated') api.dispatch(versionRejected(String(details.minVersion)));
  }
  return result;
};

/** Each feature injects its endpoints here. */
export const rootApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  tagTypes: [
    ...ATTENDANCE_TAGS,
    'ActingApprover',
    'Application',
    'Approval',
    'AuditTrail',
    'CurrentUser',
    'DeductionRule',
    'Dispensation',
    'Holiday',
    'Notification',
    'Office',
    'Personnel',
    'PinProposal',
    'Readiness',
    'RegencySettings',
    'Region',
    'Schedule',
    'SpecialHours',
    'User',
  ],
  endpoints: () => ({}),
});
