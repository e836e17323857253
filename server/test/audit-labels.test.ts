import { listUnlabelledFields } from '@tapak/dev/testing/audit-labels';
import { createImportedRegency, importFile } from '@tapak/dev/testing/imports';
import { getActorToken } from '@tapak/dev/testing/routes/actors';
import { listRouteCases } from '@tapak/dev/testing/routes/cases/index';
import { takeSnapshot } from '@tapak/dev/testing/routes/database-snapshot';
import { createFixture } from '@tapak/dev/testing/routes/fixture';
import { getRoute, sendRequest } from '@tapak/dev/testing/routes/requests';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, afterEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const fixture = await createFixture(server);
const snapshot = await takeSnapshot(server.db);
afterEach(() => snapshot.restore());

const writeCases = listRouteCases(fixture).filter(
  ([routeName, allowedActors]) => !routeName.startsWith('GET') && allowedActors.length > 0,
);

async function findUnlabelledFields() {
  const entries = await server.db.query('SELECT before, after FROM audit_entries');
  return entries.flatMap(({ before, after }) => [before, after].flatMap(listUnlabelledFields));
}

test('an unlabelled field is detected, also in an imported record', () => {
  const fields = { name: 'Sukamaju', quota: 1, records: [{ color: 'red' }] };

  expect(listUnlabelledFields(fields)).toEqual(['quota', 'color']);
});

test.for(writeCases)('%s audits only labelled fields', async ([routeName, [actorName], input]) => {
  const token = getActorToken(fixture, actorName);

  const { status } = await sendRequest(server.url, token, getRoute(routeName), input);

  expect(status).toBeLessThan(300);
  expect(await findUnlabelledFields()).toEqual([]);
});

test.for([
  ['regions', 'kode,nama', '33.90.03,Bukit', '33.90.03,Bukit Raya'],
  ['offices', 'kode,lat,lng', '33.90.01.2001,-7.1201,112.4151', '33.90.01.2001,-7.1302,112.4252'],
  [
    'staff',
    'kode desa,nama,jabatan,pendidikan',
    '33.90.01.2001,Rina,Staf,D3',
    '33.90.01.2001,Rina,Kaur Umum,S1',
  ],
  ['holidays', 'tanggal,nama', '2027-08-17,HUT RI', '2027-08-17,Hari Kemerdekaan'],
])(
  'an import that updates %s audits only labelled fields',
  async ([kind, header, oldRow, newRow]) => {
    const { admin } = await createImportedRegency(server);
    await importFile(admin, kind, [header, oldRow]);

    const result = await importFile(admin, kind, [header, newRow]);

    expect(result).toMatchObject({ updated: 1, problems: [] });
    expect(await findUnlabelledFields()).toEqual([]);
  },
);
