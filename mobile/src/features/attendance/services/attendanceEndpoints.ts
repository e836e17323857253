import type { HistoryQuery, MonthHistory, ScheduleOverview } from '@tapak/core/api/attendance';
import { dispatchOnSuccess } from '../../../store/dispatchOnSuccess';
import { serverTimeReceived } from '../../../store/environmentSlice';
import { rootApi } from '../../../store/rootApi';

export const attendanceEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    getScheduleOverview: build.query<ScheduleOverview, void>({
      query: () => ({ url: '/schedule' }),
      providesTags: ['Today'],
      onQueryStarted: dispatchOnSuccess((overview: ScheduleOverview) =>
        serverTimeReceived(overview.serverTime),
      ),
    }),
    getMonthHistory: build.query<MonthHistory, HistoryQuery>({
      query: (params) => ({ url: '/history', params }),
      providesTags: ['History'],
    }),
  }),
});

export const { useGetScheduleOverviewQuery, useGetMonthHistoryQuery } = attendanceEndpoints;
