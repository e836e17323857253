import { parseArgs } from 'node:util';
import type { Database } from '../db/database';
import { verifyChains, type Difference, type DifferenceKind } from '../features/verify/service';
import { formatChainHead, parseChainHead } from '../records/chain';
import { UsageError } from './options';

const DIFFERENCE_TEXTS: Record<DifferenceKind, string> = {
  record_changed: 'was changed',
  record_removed: 'was removed',
  record_added: 'was added outside Tapak: it is in no chain',
  link_missing: 'follows a link that was removed',
  media_changed: 'has a file that was replaced or removed',
  state_changed: 'has a status, village or end date that its decisions do not give',
  figures_changed: 'has figures that its daily records do not give',
  head_changed: 'does not end at its stored head',
};

function formatDifference(difference: Difference): string {
  const { kind, regionId, regionName, position, recordTable, recordId } = difference;
  const location = regionId ? `${regionName} (${regionId}), position ${position}: ` : '';
  const subject = recordId ? `${recordTable} ${recordId}` : 'the chain';
  return `${location}${subject} ${DIFFERENCE_TEXTS[kind]}`;
}

/** `verify [--head LENGTH:HASH]…`. Returns 0 if all is intact, and 1 if not. */
export async function runVerifyCommand(db: Database, args: string[]): Promise<number> {
  const { values } = parseArgs({
    args,
    options: { head: { type: 'string', multiple: true, default: [] } },
  });
  const heads = values.head.flatMap((text) => parseChainHead(text) ?? []);
  if (heads.length < values.head.length) {
    throw new UsageError(
      '--head must be as printed on the report: a number, a colon and 64 hexadecimal digits',
    );
  }

  const { chainCount, recordCount, differences, unmatchedHeads } = await verifyChains(db, heads);
  const problems = [
    ...differences.map(formatDifference),
    ...unmatchedHeads.map(
      (head) =>
        `No chain has the head ${formatChainHead(head)}: it is mistyped, or its chain was cut short or rebuilt`,
    ),
  ];
  const scope = `${recordCount} records in ${chainCount} chains, ${heads.length} printed heads`;
  process.stdout.write(
    [...problems, `${problems.length > 0 ? 'FAILED' : 'OK'}: ${scope}\n`].join('\n'),
  );
  return problems.length > 0 ? 1 : 0;
}
