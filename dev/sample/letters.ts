import type { UploadedFile } from '@tapak/server/http/request-body';
import sharp from 'sharp';

const PAPER_COLOR = '#f4f1e8';

/** A picture of an invented letter, as an applicant would photograph it. */
export async function drawLetter(title: string, body: string): Promise<UploadedFile> {
  const text = `DOKUMEN CONTOH\n\n<big><b>${title}</b></big>\n\n${body}\n\nDemikian surat ini dibuat untuk dipergunakan sebagaimana mestinya.`;
  const bytes = await sharp({ text: { text, font: 'sans', width: 480, dpi: 130, rgba: true } })
    .flatten({ background: PAPER_COLOR })
    .extend({ top: 80, bottom: 420, left: 60, right: 60, background: PAPER_COLOR })
    .jpeg()
    .toBuffer();
  return { name: `${title}.jpg`, bytes };
}
