import { defineChainedTable } from '../../records/chain';

/** `attachment_sha256s[n]` is the digest of the media row `attachment_keys[n]`. */
export const APPLICATIONS = defineChainedTable({
  name: 'applications',
  columns: [
    'id',
    'kind',
    'user_id',
    'client_id',
    'type',
    'part',
    'start_date',
    'end_date',
    'reason',
    'attachment_keys',
    'attachment_sha256s',
    'created_at',
  ],
  mutableColumns: ['village_id', 'status'],
});

export const APPLICATION_EVENTS = defineChainedTable({
  name: 'application_events',
  columns: [
    'id',
    'application_id',
    'version',
    'action',
    'actor_id',
    'tier',
    'acting',
    'note',
    'comment',
    'status',
    'village_id',
    'resumes_on',
    'at',
  ],
});
