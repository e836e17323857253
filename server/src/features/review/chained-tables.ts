import { defineChainedTable } from '../../records/chain';

export const TAP_REVIEWS = defineChainedTable({
  name: 'tap_reviews',
  columns: ['id', 'tap_id', 'village_id', 'reviewer_id', 'action', 'note', 'flags', 'at'],
});

export const SECURITY_EVENT_REVIEWS = defineChainedTable({
  name: 'security_event_reviews',
  columns: ['id', 'security_event_id', 'village_id', 'reviewer_id', 'note', 'at'],
});
