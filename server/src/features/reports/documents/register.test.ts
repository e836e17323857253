import { fetchFileBytes, readPdfPages, readWorkbook } from '@tapak/dev/testing/reports';
import { createEmptyRegency, createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const NIK = '3524017003850001';
const NIP = '198503302010012011';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, monitor, head, secretary, official } = await createTestRegency(server);
await server.db.query(
  `UPDATE personnel_records SET nik = $2, nip = $3, nipd = '007', gender = 'female',
     birth_place = 'Lamongan', birth_date = '1985-03-30', religion = 'Islam', rank = 'II/a',
     education = 'S1', appointment_number = '141/12/2019', appointment_date = '2019-07-01'
   WHERE user_id = $1`,
  [official.id, NIK, NIP],
);
await admin.post(`/admin/users/${secretary.id}/deactivate`, {}).expect(200);

async function exportRegister(user, format) {
  const response = await user.post('/exports/register', { format }).expect(200);
  return fetchFileBytes(user, response.body.url);
}

async function exportRegisterText(user) {
  return (await readPdfPages(await exportRegister(user, 'pdf'))).join(' ');
}

test('the PDF has the columns of form A.4', async () => {
  expect(await exportRegisterText(head)).toContain(
    `Siti Maesaroh 007 ${NIP} Perempuan Lamongan 30 Maret 1985 Islam II/a Kaur Keuangan S1 141/12/2019 1 Juli 2019`,
  );
});

test('the workbook has identifiers as text and dates as dates', async () => {
  const workbook = await readWorkbook(await exportRegister(head, 'xlsx'));

  expect(workbook['Buku Aparat'][3].slice(2, 7)).toEqual([
    '007',
    NIP,
    'Perempuan',
    'Lamongan',
    new Date('1985-03-30'),
  ]);
});

test('a deactivated official stays in the register', async () => {
  expect(await exportRegisterText(head)).toMatch(/Dewi Anggraini[^\d]*Tidak aktif/);
});

test("a Monitor's register has no NIK", async () => {
  const text = await exportRegisterText(monitor);

  expect(text).toContain('Siti Maesaroh');
  expect(text).not.toContain(NIK);
});

test('a region with no officials is refused', async () => {
  const emptyRegency = await createEmptyRegency(server);

  const response = await emptyRegency.admin
    .post('/exports/register', { format: 'pdf' })
    .expect(422);

  expect(response.body.error.code).toBe('register_empty');
});
