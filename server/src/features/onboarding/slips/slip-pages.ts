// Slips are always in Indonesian: their readers are the officials, not the Administrator.
import type { RegionTerms } from '@tapak/core/api/auth';
import { splitIntoBatches } from '@tapak/core/batches';
import type { TimeZone } from '@tapak/core/time';
import { Canvas, HAIRLINE, type TextStyle } from '../../../print/canvas';
import { createPdf } from '../../../print/create-pdf';
import { COLORS } from '../../../print/print-colors';
import { getRegionTitle } from '../../../print/region-titles';
import { formatTimestamp } from '../../../print/timestamps';
import { shrinkToFit } from '../../../print/wrap-text';
import type { TemporaryPassword } from '../../../records/passwords';
import type { SlipAccount } from './queries';

export interface Slip extends TemporaryPassword {
  account: SlipAccount;
}

interface SlipLocale {
  terms: RegionTerms;
  timezone: TimeZone;
}

// In points, on A4 portrait (595 × 842).
const MARGIN = 28;
const GRID_TOP = 76;
const SLIP_WIDTH = 269.5;
const SLIP_HEIGHT = 105;
const PADDING = 12;
const TEXT_WIDTH = SLIP_WIDTH - 2 * PADDING;
const BOX_GAP = 6;
const BOX_WIDTH = (TEXT_WIDTH - BOX_GAP) / 2;
const COLUMN_COUNT = 2;
const SLIPS_PER_PAGE = 14;
const CAPTION: TextStyle = { size: 7.5, color: COLORS.secondary };

export function createSlipCanvas(regionName: string, createdAt: Date): Canvas {
  return new Canvas(
    createPdf({ size: 'A4', title: `Slip masuk Tapak – ${regionName}`, createdAt }),
    'A4',
  );
}

function drawFittedText(
  canvas: Canvas,
  text: string,
  [x, y, maxWidth]: [number, number, number],
  style: TextStyle,
): void {
  canvas.drawText(text, x, y, shrinkToFit(canvas, text, maxWidth, style));
}

function drawCredential(canvas: Canvas, label: string, value: string, x: number, y: number): void {
  canvas.setFillColor(COLORS.sectionFill);
  canvas.pdf.roundedRect(x, y, BOX_WIDTH, 34, 5).fill();
  canvas.drawText(label, x + 7, y + 9, CAPTION);
  drawFittedText(canvas, value, [x + 7, y + 22, BOX_WIDTH - 14], { size: 13.5, weight: 'bold' });
}

/** Namesakes also get their year of birth and the end of their phone number, so no slip is swapped. */
function formatOwner({ fullName, birthDate, phone }: SlipAccount, villageSlips: Slip[]): string {
  const hasNamesake =
    villageSlips.filter(({ account }) => account.fullName === fullName).length > 1;
  const details = [
    birthDate && `lahir ${birthDate.slice(0, 4)}`,
    phone && `HP …${phone.slice(-4)}`,
  ].filter(Boolean);
  return hasNamesake && details.length > 0 ? `${fullName} (${details.join(', ')})` : fullName;
}

function drawSlip(
  canvas: Canvas,
  slip: Slip & { owner: string },
  index: number,
  { terms, timezone }: SlipLocale,
): void {
  const { account, owner, password, expiresAt } = slip;
  const left = MARGIN + (index % COLUMN_COUNT) * SLIP_WIDTH;
  const top = GRID_TOP + Math.floor(index / COLUMN_COUNT) * SLIP_HEIGHT;
  const x = left + PADDING;
  canvas.pdf
    .lineWidth(HAIRLINE.width)
    .rect(left, top, SLIP_WIDTH, SLIP_HEIGHT)
    .stroke(HAIRLINE.color);

  const posting = `${account.position} · ${getRegionTitle('village', account.villageName, terms)}`;
  drawFittedText(canvas, owner, [x, top + 15, TEXT_WIDTH], { size: 11, weight: 'bold' });
  drawFittedText(canvas, posting, [x, top + 28, TEXT_WIDTH], { ...CAPTION, size: 8 });
  drawCredential(canvas, 'ID pegawai', account.employeeId, x, top + 38);
  drawCredential(canvas, 'Kata sandi sementara', password, x + BOX_WIDTH + BOX_GAP, top + 38);
  canvas.drawText('Masuk di aplikasi Tapak, lalu buat kata sandi Anda sendiri.', x, top + 82, {
    size: 7.5,
  });
  canvas.drawText(
    `Rahasia. Berlaku sampai ${formatTimestamp(expiresAt, timezone)}.`,
    x,
    top + 93,
    CAPTION,
  );
}

function drawPageHeading(
  canvas: Canvas,
  account: SlipAccount,
  slipCount: number,
  terms: RegionTerms,
): void {
  const right = MARGIN + COLUMN_COUNT * SLIP_WIDTH;
  const villageName = getRegionTitle('village', account.villageName, terms);
  const subdistrictName = getRegionTitle('subdistrict', account.subdistrictName, terms);
  const secondary = { ...CAPTION, size: 9 };
  drawFittedText(canvas, villageName, [MARGIN, 38, SLIP_WIDTH], { size: 17, weight: 'bold' });
  drawFittedText(
    canvas,
    `${subdistrictName} · ${slipCount} slip`,
    [MARGIN, 58, SLIP_WIDTH],
    secondary,
  );
  canvas.drawText('Slip masuk Tapak', right, 40, {
    size: 12,
    weight: 'bold',
    color: COLORS.primary,
    align: 'right',
  });
  canvas.drawText('Gunting, lalu serahkan langsung kepada pemiliknya.', right, 58, {
    ...secondary,
    align: 'right',
  });
}

/** Starts a new page, so that no page holds the passwords of two villages. */
export function drawVillageSlips(canvas: Canvas, slips: Slip[], locale: SlipLocale): void {
  for (const pageSlips of splitIntoBatches(slips, SLIPS_PER_PAGE)) {
    canvas.addPage();
    pageSlips.forEach((slip, index) => {
      if (index === 0) drawPageHeading(canvas, slip.account, slips.length, locale.terms);
      drawSlip(canvas, { ...slip, owner: formatOwner(slip.account, slips) }, index, locale);
    });
  }
}
