import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { drawDayTable } from './draw-day-table';
import { COLORS, CONTENT, drawRule, drawText, type Pdf } from './drawing';
import type { Figure, SheetDocument, SheetPage } from './sheet-pages';

// Positions are points from the top left corner of an A4 page, which is 595 by 842.
const TOTALS_TOP = 124;
const TOTALS_HEIGHT = 42;
const TABLE_TOP = 174;
const SECTIONS_TOP = 646;
const SECTION_GAP = 20;
const SECTION_WIDTH = (CONTENT.width - 2 * SECTION_GAP) / 3;
const FIGURE_HEIGHT = 11.5;
const SIGNATURE_Y = 776;
const SIGNATURE_WIDTH = 220;
const FOOTER_Y = 810;
const BADGE_WIDTH = 156;

const FULL_WIDTH = { left: CONTENT.left, width: CONTENT.width };
const CAPTION = { size: 7.5, color: COLORS.secondaryText };

function drawHeaderAndFooter(
  pdf: Pdf,
  { labels, monthName, companyName, footer }: SheetDocument,
): void {
  const title = { ...FULL_WIDTH, centreY: 42, size: 13, weight: 'Bold' } as const;
  drawText(pdf, labels.sheetTitle, { ...title, color: COLORS.accent });
  drawText(pdf, monthName, { ...title, align: 'right' });
  const width = CONTENT.width - BADGE_WIDTH - SECTION_GAP;
  drawText(pdf, companyName, {
    ...FULL_WIDTH,
    ...CAPTION,
    width,
    centreY: 60,
    size: 9,
    minSize: 7,
  });
  drawText(pdf, footer, { ...FULL_WIDTH, ...CAPTION, centreY: FOOTER_Y, size: 6.5 });
}

function drawBadge(pdf: Pdf, text: string): void {
  const box = { left: CONTENT.right - BADGE_WIDTH, width: BADGE_WIDTH, centreY: 62, size: 8 };
  pdf.roundedRect(box.left, box.centreY - 8, box.width, 16, 8).fill(COLORS.warningTint);
  drawText(pdf, text, { ...box, weight: 'Medium', color: COLORS.warning, align: 'center' });
}

function drawTotals(pdf: Pdf, totals: Figure[]): void {
  const padding = 12;
  const width = (CONTENT.width - 2 * padding) / totals.length;
  pdf.roundedRect(CONTENT.left, TOTALS_TOP, CONTENT.width, TOTALS_HEIGHT, 7).fill(COLORS.surface);
  for (const [index, { label, value }] of totals.entries()) {
    const box = { left: CONTENT.left + padding + index * width, width };
    drawText(pdf, label, { ...box, ...CAPTION, centreY: TOTALS_TOP + 12 });
    drawText(pdf, value, {
      ...box,
      centreY: TOTALS_TOP + 27,
      size: 13,
      minSize: 9,
      weight: 'Medium',
    });
  }
}

function drawSection(pdf: Pdf, title: string, figures: Figure[], left: number): void {
  const valueWidth = 34;
  drawText(pdf, title, {
    left,
    width: SECTION_WIDTH,
    centreY: SECTIONS_TOP,
    size: 8.5,
    weight: 'Bold',
  });
  for (const [index, { label, value }] of figures.entries()) {
    const box = { left, centreY: SECTIONS_TOP + 2 + (index + 1) * FIGURE_HEIGHT, size: 8 };
    drawText(pdf, label, {
      ...box,
      width: SECTION_WIDTH - valueWidth,
      color: COLORS.secondaryText,
    });
    drawText(pdf, value, { ...box, width: SECTION_WIDTH, align: 'right' });
  }
}

function drawSignatureLine(pdf: Pdf, caption: string, left: number): void {
  drawRule(pdf, left, SIGNATURE_WIDTH, SIGNATURE_Y, COLORS.text);
  drawText(pdf, caption, { ...CAPTION, left, width: SIGNATURE_WIDTH, centreY: SIGNATURE_Y + 9 });
}

function drawPage(pdf: Pdf, page: SheetPage, { labels }: SheetDocument): void {
  if (page.isPreliminary) {
    drawBadge(pdf, labels.preliminaryNote);
  }
  drawText(pdf, page.name, { ...FULL_WIDTH, centreY: 88, size: 19, minSize: 8, weight: 'Bold' });
  drawText(pdf, page.details, { ...FULL_WIDTH, ...CAPTION, centreY: 108, size: 9, minSize: 7 });
  drawTotals(pdf, page.totals);
  drawDayTable(pdf, page.days, labels, TABLE_TOP);
  for (const [index, { title, figures }] of page.sections.entries()) {
    drawSection(pdf, title, figures, CONTENT.left + index * (SECTION_WIDTH + SECTION_GAP));
  }
  drawSignatureLine(pdf, labels.employeeSignature, CONTENT.left);
  drawSignatureLine(pdf, labels.supervisorSignature, CONTENT.right - SIGNATURE_WIDTH);
}

export async function writePdf(document: SheetDocument): Promise<Uint8Array> {
  const { labels, monthName, companyName, pages } = document;
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    lang: document.language,
    info: { Title: `${labels.sheetTitle}, ${monthName}`, Author: companyName, Creator: 'Tapsheet' },
  });
  const bytes = buffer(pdf);
  for (const page of pages) {
    drawHeaderAndFooter(pdf.addPage(), document);
    drawPage(pdf, page, document);
    // Lets the stream drain, which frees the finished page.
    await setImmediate();
  }
  if (pages.length === 0) {
    drawHeaderAndFooter(pdf.addPage(), document);
    drawText(pdf, labels.noEmployees, { ...FULL_WIDTH, centreY: 100, size: 11 });
  }
  pdf.end();
  return bytes;
}
