import type { UploadedFile } from '@tapak/server/http/request-body';
import sharp from 'sharp';

const LINE_WIDTHS = [480, 460, 470, 300, 0, 480, 440, 380];

/** A picture of an invented letter, as an applicant would photograph it. */
export async function drawLetter(title: string): Promise<UploadedFile> {
  const lines = LINE_WIDTHS.map(
    (width, index) =>
      `<rect x="60" y="${250 + index * 34}" width="${width}" height="10" rx="5" fill="#c3c8d0"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" font-family="sans-serif" text-anchor="middle">
    <rect width="600" height="800" fill="#f4f1e8"/>
    <text x="300" y="90" font-size="22" fill="#333">DOKUMEN CONTOH</text>
    <rect x="60" y="115" width="480" height="4" fill="#333"/>
    <text x="300" y="190" font-size="30" font-weight="bold" fill="#222">${title}</text>
    ${lines.join('')}
    <circle cx="400" cy="630" r="56" fill="none" stroke="#6a5acd" stroke-width="5"/>
    <path d="M380 650q30-70 45-20t40-15 50 5" fill="none" stroke="#14306b" stroke-width="4"/>
  </svg>`;
  return { name: `${title}.jpg`, bytes: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}
