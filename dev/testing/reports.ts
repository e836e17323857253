import type {
  ExportFormat,
  ExportStatus,
  FinalReport,
  VillageReport,
} from '@tapak/core/api/reports';
import readXlsxFile from 'read-excel-file/node';
import type { Test } from 'supertest';
import { extractText } from 'unpdf';
import { seedAttendance, type AttendanceExceptions } from './taps';
import {
  createTestRegency,
  createTestVillage,
  type TestRegency,
  type TestRegencyOptions,
  type TestVillage,
} from './test-regency';
import type { TestServer } from './test-server';
import type { ApiClient } from './test-user';

/** The month of every helper here. */
export const REPORT_MONTH = '2027-02';
export const AFTER_REPORT_MONTH = '2027-03-01 09:00';

/** 18 present, 2 absent, 3 late and 1 missing out-tap: 90.0 % attendance and 6 % deducted. */
const OFFICIAL_EXCEPTIONS: AttendanceExceptions = {
  '2027-02-02': { in: '08:25' },
  '2027-02-03': { in: '08:30' },
  '2027-02-04': { in: '09:00' },
  '2027-02-08': null,
  '2027-02-24': null,
  '2027-02-26': { out: null },
};

/** A regency on 1 March 2027. Only its Official has tapped; the Head and Secretary were absent. */
export async function createReportedRegency(
  server: TestServer,
  options?: TestRegencyOptions,
): Promise<TestRegency> {
  const regency = await createTestRegency(server, options);
  await seedAttendance(server, regency.official, '2027-02-28', OFFICIAL_EXCEPTIONS);
  await server.advanceTo(AFTER_REPORT_MONTH);
  return regency;
}

/** A regency on 1 March 2027 with a second village, Mekarsari, and no taps. */
export async function createTwoVillageRegency(
  server: TestServer,
  options?: TestRegencyOptions,
): Promise<TestRegency & { neighbor: TestVillage }> {
  const regency = await createTestRegency(server, options);
  const neighbor = await createTestVillage(server, regency.subdistrictId, { name: 'Mekarsari' });
  await server.advanceTo(AFTER_REPORT_MONTH);
  return { ...regency, neighbor };
}

export async function fetchFileBytes(user: ApiClient, url: string): Promise<Buffer> {
  const response = await user.get(url).responseType('blob').expect(200);
  return response.body as Buffer;
}

export async function requestExport(
  user: ApiClient,
  format: ExportFormat,
  regionId?: string,
): Promise<ExportStatus> {
  const response = await user
    .post('/exports', { month: REPORT_MONTH, format, regionId })
    .expect(200);
  return response.body as ExportStatus;
}

/** Each page's text in drawing order, with every run of white space as one space. */
export async function readPdfPages(bytes: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** The rows of each sheet by its name, from the header row on. */
export async function readWorkbook(bytes: Buffer): Promise<Record<string, unknown[][]>> {
  const sheets = await readXlsxFile(bytes);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(3)]));
}

export async function exportPdfPages(user: ApiClient, regionId?: string): Promise<string[]> {
  const { url } = await requestExport(user, 'pdf', regionId);
  return readPdfPages(await fetchFileBytes(user, url));
}

export async function exportPdfText(user: ApiClient, regionId?: string): Promise<string> {
  return (await exportPdfPages(user, regionId)).join(' ');
}

export async function exportWorkbook(
  user: ApiClient,
  regionId?: string,
): Promise<Record<string, unknown[][]>> {
  const { url } = await requestExport(user, 'xlsx', regionId);
  return readWorkbook(await fetchFileBytes(user, url));
}

export function sendFinalise(user: ApiClient, villageId: string, fields: object = {}): Test {
  return user.post('/reports/finalise', { villageId, month: REPORT_MONTH, ...fields });
}

export async function finaliseReport(user: ApiClient, villageId: string): Promise<FinalReport> {
  const response = await sendFinalise(user, villageId).expect(200);
  return response.body as FinalReport;
}

export function sendReopen(user: ApiClient, fields: object): Test {
  return user.post('/admin/reports/reopen', {
    month: REPORT_MONTH,
    reason: 'Surat dokter terlambat diserahkan',
    ...fields,
  });
}

export async function fetchVillageReport(
  user: ApiClient,
  villageId: string,
): Promise<VillageReport> {
  const response = await user
    .get(`/reports/village?villageId=${villageId}&month=${REPORT_MONTH}`)
    .expect(200);
  return response.body as VillageReport;
}
