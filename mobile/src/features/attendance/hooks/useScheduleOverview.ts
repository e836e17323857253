import type { ScheduleOverview } from '@tapak/core/api/attendance';
import { useEffect } from 'react';
import type { QueryResult } from '../../../shared/components';
import { useServerMinute } from '../../../shared/hooks';
import { useGetScheduleOverviewQuery } from '../services/attendanceEndpoints';

/** The overview, requested again each minute from its `validUntil` until a newer one arrives. */
export function useScheduleOverview(): QueryResult<ScheduleOverview> {
  const query = useGetScheduleOverviewQuery();
  const now = useServerMinute();
  const { refetch } = query;
  const validUntil = query.data?.validUntil;
  useEffect(() => {
    if (validUntil !== undefined && now >= Date.parse(validUntil)) void refetch();
  }, [now, validUntil, refetch]);
  return query;
}
