import type { ErrorDefinitions } from './definition';

export const reviewErrors = {
  own_review: {
    status: 403,
    en: 'You cannot review your own attendance.',
    id: 'Anda tidak dapat memeriksa absen Anda sendiri.',
  },
  tap_not_flagged: {
    status: 409,
    en: 'This tap has no flag to check.',
    id: 'Absen ini tidak ditandai, jadi tidak perlu diperiksa.',
  },
} as const satisfies ErrorDefinitions;
