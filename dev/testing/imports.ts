import type { ImportKind, ImportResult } from '@tapak/core/api/imports';
import type { Test } from 'supertest';
import { extractText } from 'unpdf';
import { createEmptyRegency } from './test-regency';
import type { TestServer } from './test-server';
import type { ApiClient, TestUser } from './test-user';

/** An array is the lines of a text file. */
export type ImportContent = string[] | Buffer;

export interface ImportOptions {
  /** Defaults to true. */
  commit?: boolean;
  villageId?: string;
}

export interface ImportedRegency {
  regencyId: string;
  admin: TestUser;
  /** The id of the region with this code. */
  getRegionId(code: string): string;
}

/** Two sub-districts, each with a village called Sukamaju. */
export const REGION_LINES = [
  'kode,nama',
  '33.90,Kabupaten Wanasari',
  '33.90.01,Tanjung',
  '33.90.01.2001,Sukamaju',
  '33.90.01.2002,Karang Anyar',
  '33.90.02,Lembah',
  '33.90.02.2001,Sukamaju',
];

export function sendImport(
  client: ApiClient,
  kind: ImportKind,
  content: ImportContent,
  options: ImportOptions = {},
): Test {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  return client
    .post(`/admin/imports/${kind}`)
    .field({ commit: true, ...options })
    .attach('file', bytes, `${kind}.csv`);
}

export async function importFile(...request: Parameters<typeof sendImport>): Promise<ImportResult> {
  return (await sendImport(...request).expect(200)).body;
}

/** The problems of a file or, if it has none, the records that it would create. */
export async function describePreview(
  client: ApiClient,
  kind: ImportKind,
  content: ImportContent,
  options: ImportOptions = {},
): Promise<string[]> {
  const { entries, problems } = await importFile(client, kind, content, {
    ...options,
    commit: false,
  });
  if (problems.length > 0) return problems.map(({ message }) => message);
  return entries
    .filter(({ outcome }) => outcome === 'created')
    .map(({ title, subtitle }) => `${title}: ${subtitle}`);
}

/** A regency with the regions of `REGION_LINES`, its Administrator, and nothing else. */
export async function createImportedRegency(server: TestServer): Promise<ImportedRegency> {
  const { regencyId, admin } = await createEmptyRegency(server, '33.90');
  await importFile(admin, 'regions', REGION_LINES);
  const regions = await server.db.query<{ id: string; code: string }>(
    'SELECT id, code FROM regions WHERE regency_id = $1',
    [regencyId],
  );
  function getRegionId(code: string): string {
    const region = regions.find((candidate) => candidate.code === code);
    if (!region) throw new Error(`No region has the code ${code}`);
    return region.id;
  }
  return { regencyId, admin, getRegionId };
}

/** The credentials on each page of a PDF of sign-in slips. */
export async function readSlipPages(
  pdf: Uint8Array,
): Promise<{ employeeId: string; password: string }[][]> {
  const { text: pages } = await extractText(new Uint8Array(pdf));
  return pages.map((page) =>
    [...page.matchAll(/ID pegawai\s+(\S+)\s+Kata sandi sementara\s+(\S+)/g)].map(
      ([, employeeId = '', password = '']) => ({ employeeId, password }),
    ),
  );
}
