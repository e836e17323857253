import {
  createImportedRegency,
  importFile,
  REGION_LINES,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { createEmptyRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

const importRegions = (lines: string[]) => importFile(regency.admin, 'regions', lines);

describe('importing regions', () => {
  test('creates sub-districts and villages in any row order', async () => {
    const result = await importRegions(['kode,nama', '33.90.03.2001,Bukit', '33.90.03,Hulu']);
    expect(result).toMatchObject({ committed: true, created: 2, problems: [] });
  });

  test('changes nothing the second time', async () => {
    expect(await importRegions(REGION_LINES)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 6,
    });
  });

  test('skips a kelurahan', async () => {
    expect(await importRegions(['kode,nama', '33.90.01.1003,Kota'])).toMatchObject({
      created: 0,
      skipped: 1,
    });
  });

  test('skips provinces and other regencies', async () => {
    const result = await importRegions([...REGION_LINES, '33,Jawa', '33.91,Lain', '33.91.01,Jauh']);
    expect(result).toMatchObject({ created: 0, skipped: 3, problems: [] });
  });

  test('reports a file that holds only another regency', async () => {
    const { problems } = await importRegions(['kode,nama', '33.91.01,Jauh']);
    expect(problems).toMatchObject([{ row: 0, message: expect.stringContaining('33.90') }]);
  });

  test('reads undotted, upper-case rows that have a parent column and no header', async () => {
    const { entries } = await importRegions([
      '3390012002,339001,KARANGANYAR,-7.1',
      '3390012003,339001,SUMBER BARU II,-7.2',
    ]);
    expect(entries).toMatchObject([
      { outcome: 'unchanged' },
      { outcome: 'created', title: 'Sumber Baru II' },
    ]);
  });

  test('reads a village beside its sub-district, with no codes', async () => {
    const result = await importRegions([
      'No;Kecamatan;Desa',
      '1;Hulu;Bukit',
      '2;Hulu;Rawa',
      '3;Tanjung;Sukamaju',
    ]);
    expect(result).toMatchObject({ created: 3, unchanged: 2, skipped: 0 });
  });

  test('gives its code to a village that was entered without one', async () => {
    await importRegions(['Kecamatan;Desa', 'Tanjung;Bukit']);
    expect(await importRegions(['kode,nama', '33.90.01.2009,Bukit'])).toMatchObject({
      created: 0,
      updated: 1,
    });
  });

  test('renames the village that has the code', async () => {
    const { entries } = await importRegions(['kode,nama', '33.90.01.2001,Sukajaya']);
    expect(entries).toMatchObject([{ outcome: 'updated', details: ['Name: Sukamaju → Sukajaya'] }]);
  });

  test('keeps two villages of one name when the file lists both codes', async () => {
    expect(await importRegions([...REGION_LINES, '33.90.01.2007,Sukamaju'])).toMatchObject({
      created: 1,
      problems: [],
    });
  });

  test('gives the file’s code to a regency that has none', async () => {
    const { admin } = await createEmptyRegency(server);
    expect(await importFile(admin, 'regions', REGION_LINES)).toMatchObject({
      created: 5,
      updated: 1,
    });
  });

  test('reports a damaged first row of a file with no header', async () => {
    const { problems } = await importRegions(['33:90:03,Hulu', '33.90.04,Hilir']);
    expect(problems).toMatchObject([{ row: 1, message: expect.stringContaining('33:90:03') }]);
  });

  test('reports a data row that was sorted above the header', async () => {
    const { problems } = await importRegions(['33.90.03,Hulu', 'kode,nama', '33.90.04,Hilir']);
    expect(problems).toMatchObject([
      { row: 1, message: expect.stringContaining('above the header') },
    ]);
  });

  test.each([
    ['a BPS code', '3390010001,Bukit', 'BPS'],
    ['a village with no sub-district', '33.90.07.2001,Bukit', '33.90.07'],
    ['a known village under another code', '33.90.01.2008,Sukamaju', '33.90.01.2001'],
    ['an unquoted comma', '33.90.01.2008,Bukit, Rawa', 'more cells'],
  ])('reports %s', async (_case, line, expectedText) => {
    const { problems } = await importRegions(['kode,nama', line]);
    expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining(expectedText) }]);
  });
});
