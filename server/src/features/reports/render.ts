import type { ExportFormat } from '@tapak/core/api/reports';
import type { RecapData, RegisterData } from './data/report-data';
import { createRecapPrint } from './documents/recap-print';
import { createRecapWorkbook } from './documents/recap-workbook';
import { createRegisterPrint, createRegisterWorkbook } from './documents/register';
import { renderPdf } from './pdf/render-pdf';
import { renderXlsx } from './xlsx/render-xlsx';

export type ExportData = ({ kind: 'recap' } & RecapData) | ({ kind: 'register' } & RegisterData);

export function renderExport(
  data: ExportData,
  format: ExportFormat,
  onProgress?: (fraction: number) => void,
): Promise<Buffer> {
  if (format === 'pdf') {
    return renderPdf(
      data.kind === 'recap' ? createRecapPrint(data) : createRegisterPrint(data),
      onProgress,
    );
  }
  return renderXlsx(
    data.kind === 'recap' ? createRecapWorkbook(data) : createRegisterWorkbook(data),
  );
}
