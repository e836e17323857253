import { IMPORT_KINDS } from '@tapak/core/api/imports';
import {
  createImportedRegency,
  importFile,
  sendImport,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

const NEW_SUBDISTRICT = ['kode,nama', '33.90.03,Hulu'];

async function downloadTemplate(kind: string): Promise<Buffer> {
  return (
    await regency.admin.get(`/admin/imports/${kind}/template`).responseType('blob').expect(200)
  ).body;
}

describe('the import call', () => {
  test('stores nothing for a preview', async () => {
    await importFile(regency.admin, 'regions', NEW_SUBDISTRICT, { commit: false });
    expect(
      await importFile(regency.admin, 'regions', NEW_SUBDISTRICT, { commit: false }),
    ).toMatchObject({ committed: false, created: 1 });
  });

  test('audits only an import that changes something', async () => {
    await importFile(regency.admin, 'holidays', ['tanggal,nama', '2027-08-17,Proklamasi']);
    await importFile(regency.admin, 'holidays', ['tanggal,nama', '2027-08-17,Proklamasi']);
    const entries = await server.db.query(
      `SELECT action, after FROM audit_entries WHERE regency_id = $1 AND entity_type = 'holiday'`,
      [regency.regencyId],
    );
    expect(entries).toMatchObject([
      { action: 'import', after: { createdNames: ['Proklamasi · Tuesday, 17 August 2027'] } },
    ]);
  });

  test('words problems in the language of the request', async () => {
    const { body } = await sendImport(regency.admin, 'holidays', [
      'tanggal,nama',
      '2027-08-17,',
    ]).set('Accept-Language', 'id');
    expect(body.problems).toEqual([{ sheet: null, row: 2, message: 'Nama belum diisi.' }]);
  });

  test('refuses a Head', async () => {
    const { head } = await createTestRegency(server);
    expect((await sendImport(head, 'regions', NEW_SUBDISTRICT)).status).toBe(403);
  });

  test('does not find a village of another regency', async () => {
    const { villageId } = await createTestRegency(server);
    const response = await sendImport(regency.admin, 'staff', ['Nama;Jabatan', 'Agus;Staf'], {
      villageId,
    });
    expect(response.status).toBe(404);
  });

  test.each([
    ['Windows-1252 text', Buffer.from('kode,nama\n33.90.03,Nur\x92aini', 'latin1'), 'CSV UTF-8'],
    ['an Excel 97 workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), '.xlsx'],
    [
      'an archive that is no workbook',
      Buffer.from(zipSync({ 'a.xml': new Uint8Array(9) })),
      'damaged',
    ],
    [
      'an unclosed quotation mark',
      ['kode,nama', '33.90.03,"Hulu', '33.90.04,Hilir'],
      'quotation mark',
    ],
    ['a missing column', ['kode,luas', '33.90.03,12'], 'no column “Name”'],
    ['an empty file', Buffer.alloc(0), 'no data rows'],
  ])('names the cause for %s', async (_case, content, expectedText) => {
    const result = await importFile(regency.admin, 'regions', content);
    expect(result).toMatchObject({
      committed: false,
      problems: [{ message: expect.stringContaining(expectedText) }],
    });
  });

  test.each([
    ['10 MB', async () => Buffer.alloc(10 * 2 ** 20 + 1, 'a')],
    ['100,000 rows', async () => Buffer.from(`kode,nama\n${'33.90.03,Hulu\n'.repeat(100_001)}`)],
    [
      '64 MB',
      async () => Buffer.from(zipSync({ 'xl/a.xml': new Uint8Array(65 * 2 ** 20) }, { level: 1 })),
    ],
    ['200 columns', () => writeExcelFile([Array(201).fill('a')]).toBuffer()],
  ])('refuses a file past %s', async (limit, createContent) => {
    const response = await sendImport(regency.admin, 'regions', await createContent());
    expect(response).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringContaining(limit) } },
    });
  });
});

describe('a template', () => {
  test('gives whole columns the Text style of its first data row', async () => {
    const files = unzipSync(await downloadTemplate('staff'));
    const sheetXml = strFromU8(files['xl/worksheets/sheet1.xml']);
    const styles = strFromU8(files['xl/styles.xml'])
      .split('<cellXfs')[1]
      .match(/<xf [^>]*>/g);

    const columnStyles = sheetXml
      .match(/<col [^>]*>/g)
      .map((column) => styles[/style="(\d+)"/.exec(column)[1]]);

    // 49 is the built-in number format "@".
    expect([...new Set(columnStyles)]).toEqual([expect.stringContaining('numFmtId="49"')]);
  });

  test.each(IMPORT_KINDS)(
    'of %s has only columns that the import reads, and no example rows',
    async (kind) => {
      const result = await importFile(regency.admin, kind, await downloadTemplate(kind), {
        commit: false,
      });
      expect(result).toMatchObject({ created: 0, notices: ['Sheets not read: Guide'] });
    },
  );

  test('of offices lists the regency’s villages', async () => {
    const result = await importFile(regency.admin, 'offices', await downloadTemplate('offices'));
    expect(result).toMatchObject({ skipped: 3, problems: [] });
  });
});
