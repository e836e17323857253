import { createLeave, sendDecision, TEST_PDF } from '@tapak/dev/testing/applications';
import { seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';
import { createDigestSql, parseChainHead } from '../../records/chain';
import { TAPS } from '../../records/taps';
import { findDifferences, verifyChains } from './service';

const server = await startTestServer();
afterAll(() => server.stop());

const { official, secretary, head, admin, villageId } = await createTestRegency(server);
await admin.patch(`/admin/users/${official.id}`, { fullName: 'Siti Aminah' }).expect(200);
await sendTap(server, official, 'in', { fields: { mocked: true } });
const leave = await createLeave(official, {}, [TEST_PDF]);
await sendDecision(secretary, leave.id, 'rejected', 'Too late').expect(200);
await seedAttendance(server, official, '2027-02-03');
await server.advanceTo('2027-03-01 08:00');
await head.post('/reports/finalise', { villageId, month: '2027-02' }).expect(200);

const [report] = await server.db.query('SELECT chain_head FROM final_reports');
const printedHead = parseChainHead(report.chainHead);
const tapLinks = await server.db.query(
  `SELECT record_id AS id, position FROM chain_links WHERE record_table = 'taps' ORDER BY position`,
);
const [middleTap, lastTap] = [tapLinks[2], tapLinks.at(-1)];

/** Runs `sql` as the database's owner with the guards off, verifies, and rolls back. */
async function verifyAfter(sql, heads = []) {
  const rollback = new Error('rollback');
  await server.db
    .transact(async (tx) => {
      const tables = await tx.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
      for (const { tablename } of tables)
        await tx.query(`ALTER TABLE ${tablename} DISABLE TRIGGER USER`);
      for (const statement of sql.split(';')) await tx.query(statement);
      rollback.cause = await findDifferences(tx, heads);
      throw rollback;
    })
    .catch((error) => expect(error).toBe(rollback));
  return rollback.cause;
}

test('untouched records pass, with the head printed on their report', async () => {
  expect(await verifyChains(server.db, [printedHead])).toMatchObject({
    chainCount: 2,
    differences: [],
    unmatchedHeads: [],
  });
});

test.each([
  [
    'a changed tap time',
    `UPDATE taps SET server_time = server_time - interval '1 minute' WHERE date > '2027-02-01'`,
    'record_changed',
  ],
  ['a removed tap', `DELETE FROM taps WHERE id = '${middleTap.id}'`, 'record_removed'],
  [
    'a swapped selfie',
    `UPDATE media_contents SET bytes = 'another face' WHERE key = (SELECT selfie_key FROM taps WHERE id = '${middleTap.id}')`,
    'media_changed',
  ],
])('%s is named as the first record that differs', async (_name, sql, kind) => {
  const { differences } = await verifyAfter(sql);

  expect(differences).toMatchObject([{ kind, recordId: middleTap.id, regionName: 'Sukamaju' }]);
});

test.each([
  [
    'an added tap',
    `INSERT INTO taps SELECT (jsonb_populate_record(t, jsonb_build_object('id', gen_random_uuid(), 'date', '2027-02-04'))).*
     FROM taps t LIMIT 1`,
    'record_added',
  ],
  [
    'a tap removed with its link',
    `DELETE FROM taps WHERE id = '${middleTap.id}'; DELETE FROM chain_links WHERE record_id = '${middleTap.id}'`,
    'link_missing',
  ],
  ['a changed application status', `UPDATE applications SET status = 'approved'`, 'state_changed'],
  [
    'a changed decision',
    `UPDATE application_events SET comment = 'Fine' WHERE comment IS NOT NULL`,
    'record_changed',
  ],
  ['a removed security event', 'DELETE FROM security_events', 'record_removed'],
  ['a changed audit entry', `UPDATE audit_entries SET actor_id = NULL`, 'record_changed'],
  [
    'a swapped attachment',
    `UPDATE media_contents SET bytes = '' WHERE key = '${leave.attachmentKeys[0]}'`,
    'media_changed',
  ],
  [
    'a swapped final PDF',
    `UPDATE media_contents SET bytes = '' WHERE key = (SELECT pdf_key FROM final_reports)`,
    'media_changed',
  ],
])('%s is caught', async (_name, sql, kind) => {
  expect((await verifyAfter(sql)).differences).toMatchObject([{ kind }]);
});

test.each([
  ['a changed deduction', 'UPDATE recaps SET deduction_pct = 0 WHERE deduction_pct > 0'],
  ['a changed daily status', `UPDATE daily_records SET status = 'present' WHERE status = 'absent'`],
])('%s is named by employee ID and month', async (_name, update) => {
  const { differences } = await verifyAfter(`${update} AND user_id = '${official.id}'`);

  expect(differences).toMatchObject([
    { kind: 'figures_changed', recordId: `${official.employeeId} 2027-02` },
  ]);
});

describe('only the printed head reveals', () => {
  const REMOVE_REPORT = `DELETE FROM final_reports; DELETE FROM chain_links WHERE record_table = 'final_reports'`;
  const RESET_HEAD = `UPDATE chain_heads h SET (length, hash) = (
      SELECT position, hash FROM chain_links WHERE region_id = h.region_id ORDER BY position DESC LIMIT 1
    ) WHERE region_id = '${villageId}'`;

  test.each([
    [
      'a chain cut short',
      `DELETE FROM taps WHERE id = '${lastTap.id}'; DELETE FROM chain_links WHERE record_id = '${lastTap.id}'`,
    ],
    [
      'a rebuilt chain',
      `UPDATE taps SET early_min = 1 WHERE id = '${lastTap.id}';
       UPDATE chain_links l SET hash = sha256(previous.hash || ${createDigestSql(TAPS, 't')})
       FROM taps t, chain_links previous
       WHERE t.id = '${lastTap.id}' AND l.record_id = t.id
         AND previous.region_id = l.region_id AND previous.position = l.position - 1`,
    ],
  ])('%s', async (_name, sql) => {
    const result = await verifyAfter([REMOVE_REPORT, sql, RESET_HEAD].join(';'), [printedHead]);

    expect(result).toMatchObject({ differences: [], unmatchedHeads: [printedHead] });
  });
});
