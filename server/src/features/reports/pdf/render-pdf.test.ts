import { readPdfPages } from '@tapak/dev/testing/reports';
import { expect, test } from 'vitest';
import { createTable, ORDINAL_COLUMN } from '../documents/document';
import { renderPdf } from './render-pdf';

async function renderPages(names, paragraphs = ['Legend']) {
  const columns = [
    ORDINAL_COLUMN,
    { title: 'Nama', type: 'text', width: 20, getValue: (name) => name },
    { title: 'Hari', type: 'count', width: 100, getValue: () => 20 },
  ];
  const bytes = await renderPdf({
    paper: 'A4',
    createdAt: new Date(0),
    letterhead: { lines: ['DESA SUKAMAJU'], address: null, logoJpeg: null },
    title: 'REKAP',
    subtitle: 'FEBRUARI',
    subject: 'Desa Sukamaju',
    stamp: null,
    chapters: [
      {
        startsPage: false,
        density: 'regular',
        table: createTable(columns, names),
        notes: [{ label: 'Keterangan', paragraphs }],
      },
    ],
    signatures: { left: null, right: { lines: ['Kepala Desa'], name: 'Signer', identifier: null } },
    footer: { edition: 'DRAF', timestamp: '' },
    verification: null,
  });
  return readPdfPages(bytes);
}

function createLabels(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index + 1}`);
}

test('the signatures share a page with a table row for every row count up to 60', async () => {
  for (let rowCount = 1; rowCount <= 60; rowCount += 1) {
    const pages = await renderPages(createLabels('Official', rowCount));

    expect(pages.at(-1)).toMatch(new RegExp(`Official-${rowCount} .*Signer`));
  }
});

test('every row is printed once, in order', async () => {
  const names = createLabels('Official', 60);

  const pages = await renderPages(names);

  expect(pages.join(' ').match(/Official-\d+/g)).toEqual(names);
});

test('the header row repeats on every page', async () => {
  const pages = await renderPages(createLabels('Official', 60));

  expect(pages.map((page) => page.includes('No Nama Hari'))).toEqual([true, true, true]);
});

test('notes longer than a page continue on the next', async () => {
  const paragraphs = createLabels('Note', 120);

  const pages = await renderPages(['Official'], paragraphs);

  expect(pages.length).toBeGreaterThan(2);
  expect(pages.join(' ').match(/Note-\d+/g)).toEqual(paragraphs);
});

test.each([
  'Hj. Raden Ayu Siti Nurhalizah Kusumawardhani Prawiranegara, S.Pd.I., M.M.',
  'W'.repeat(100),
])('a long name wraps without losing a character: %s', async (name) => {
  const [page] = await renderPages([name]);

  expect(page.replaceAll(' ', '')).toContain(name.replaceAll(' ', ''));
});
