import { ATTENDANCE_TAGS } from '../../../store/rootApi';

/** What any change of settings can make stale. */
export const SETTINGS_DEPENDENT_TAGS = ['AuditTrail', 'Readiness', ...ATTENDANCE_TAGS] as const;

/** A form reads its initial values once, so it must not receive them from an old cache entry. */
export const FORM_QUERY_OPTIONS = { keepUnusedDataFor: 0 };
