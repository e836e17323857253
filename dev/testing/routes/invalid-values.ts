import { RENAMED_EXECUTABLE, TEST_PDF, type TestFile } from '../applications';
import { TEST_JPEG } from '../taps';
import type { RequestInput } from './requests';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const WRONG_TYPES = [undefined, null, true, [], [null], ['a', 'b'], {}, { length: 1 }];
const NUMBERS = [0, -1, 0.5, 1e-320, 32_768, 2 ** 31, 2 ** 53, -1e308];
const TEXTS = [
  '',
  ' ',
  'text with \0 inside',
  'text with \uD800 inside',
  "%_\\'; SELECT 1 --",
  '__proto__',
  'constructor',
  '😀'.repeat(40),
  'x'.repeat(5000),
  'x'.repeat(300_000),
];
const IDS = [UNKNOWN_ID, [UNKNOWN_ID, UNKNOWN_ID], `${UNKNOWN_ID}0`];
const DATES = ['2027-02-30', '0000-01-01', '1900-01-01', '2099-12-31', '9999-12-31'];
const MONTHS_AND_TIMES = ['2027-13', '2000-01', '2099-12', '24:00', '00:00'];
const TIMESTAMPS = ['2027-02-30T01:00:00Z', '0000-01-01T00:00:00Z', '1900-01-01T00:00:00+23:59'];

export const FIELD_VALUES: unknown[] = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  ...IDS,
  ...DATES,
  ...MONTHS_AND_TIMES,
  ...TIMESTAMPS,
];

export const BROKEN_FILES: TestFile[] = [
  RENAMED_EXECUTABLE,
  { name: 'empty.jpg', bytes: Buffer.alloc(0) },
  { name: 'truncated.jpg', bytes: TEST_JPEG.subarray(0, TEST_JPEG.length / 2) },
  { name: 'truncated.pdf', bytes: TEST_PDF.bytes.subarray(0, 4) },
  { name: 'header-only.png', bytes: Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex') },
  { name: 'drawing.svg', bytes: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>') },
  { name: 'truncated.xlsx', bytes: Buffer.from('PK\x03\x04\x14\x00', 'latin1') },
  { name: 'empty-archive.xlsx', bytes: Buffer.concat([Buffer.from('PK\x05\x06')], 22) },
  { name: 'nul.csv', bytes: Buffer.from('nama,jabatan\nRi\0na,"Kaur') },
  { name: `../${'x'.repeat(500)}%00.jpg`, bytes: TEST_JPEG },
];

const JSON_TYPE = 'application/json';

function createRawBody(contentType: string, rawBody: string): RequestInput {
  return { rawBody, headers: { 'Content-Type': contentType } };
}

export const MALFORMED_BODIES: RequestInput[] = [
  ...['', '{', 'null', '[]', '{"__proto__":{"role":"admin"}}'].map((text) =>
    createRawBody(JSON_TYPE, text),
  ),
  createRawBody(JSON_TYPE, `${'['.repeat(50_000)}${']'.repeat(50_000)}`),
  createRawBody(`${JSON_TYPE}; charset=koi8-r`, '{}'),
  createRawBody('text/plain', '{"lastDay":"2027-12-31"}'),
  createRawBody('application/x-www-form-urlencoded', 'a[b]=1'),
  createRawBody('multipart/form-data', 'no boundary'),
  createRawBody('multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name='),
  { rawBody: '{}', headers: { 'Content-Type': JSON_TYPE, 'Content-Encoding': 'gzip' } },
];

export const MALFORMED_HEADERS: Record<string, string>[] = [
  { 'Accept-Language': ';q=,*;q=x,__proto__' },
  { Authorization: `Bearer ${'ÿ'.repeat(2000)}` },
  { Range: 'bytes=9-1' },
];
