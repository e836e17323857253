import { defineChainedTable } from '../../records/chain';

/** `pdf_sha256` and `xlsx_sha256` are the digests of the media at `pdf_key` and `xlsx_key`. */
export const FINAL_REPORTS = defineChainedTable({
  name: 'final_reports',
  columns: [
    'id',
    'village_id',
    'month',
    'revision',
    'number',
    'content',
    'signers',
    'changes',
    'chain_head',
    'pdf_key',
    'pdf_sha256',
    'xlsx_key',
    'xlsx_sha256',
    'finalised_by',
    'finalised_at',
  ],
});

export const REPORT_REOPENINGS = defineChainedTable({
  name: 'report_reopenings',
  columns: ['id', 'report_id', 'village_id', 'reason', 'reopened_by', 'reopened_at'],
});
