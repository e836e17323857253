import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createCellExpansion, listDistinctCells } from './distinct-cells';

async function renderXmlFiles(rows, features) {
  const bytes = await writeXlsxFile([{ data: rows }], { features }).toBuffer();
  const files = unzipSync(bytes, { filter: ({ name }) => name.startsWith('xl/') });
  return Object.entries(files).map(([name, content]) => [name, strFromU8(content)]);
}

test('an expanded sheet has the XML that the library writes for the same rows', async () => {
  const name = { value: '<c r="A1"></row> $& =Siti', format: '@', height: 30 };
  const date = { value: new Date('2027-02-01'), format: 'dd/mm/yyyy' };
  const rows = [
    [{ value: 'Rekap', fontWeight: 'bold', height: 22 }],
    [1, name, date, null, 0, 'H', '1'],
    [2, name, date, '', 1, 'H', { backgroundColor: '#eeeeee' }],
    Array.from({ length: 30 }, () => 'TK'),
  ];

  const files = await renderXmlFiles([listDistinctCells(rows)], [createCellExpansion([rows])]);

  expect(files).toEqual(await renderXmlFiles(rows, []));
});
