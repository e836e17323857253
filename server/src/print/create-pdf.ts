import PDFDocument from 'pdfkit';
import { FONTS } from './fonts';

interface PdfOptions {
  /** A pdfkit paper name, or a width and height in points. */
  size: string | [number, number];
  title: string;
  createdAt: Date;
  /** pdfkit keeps each word's layout until the document ends, unless this is false. */
  fontLayoutCache?: boolean;
}

/** A document with no pages and no margins, set in `FONTS.regular`. */
export function createPdf({
  size,
  title,
  createdAt,
  fontLayoutCache,
}: PdfOptions): PDFKit.PDFDocument {
  const pdf = new PDFDocument({
    size,
    margin: 0,
    autoFirstPage: false,
    // An empty name skips loading pdfkit's default font.
    font: '',
    fontLayoutCache,
    pdfVersion: '1.4',
    lang: 'id-ID',
    displayTitle: true,
    info: { Title: title, Creator: 'Tapak', CreationDate: createdAt },
  });
  return pdf.font(FONTS.regular);
}
