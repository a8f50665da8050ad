import { dirname, join } from 'node:path';

// `__dirname` would differ between the source and the bundle.
const SOURCE_DIRECTORY = dirname(require.resolve('@tapsheet/server/main'));
const FONT_DIRECTORY = join(SOURCE_DIRECTORY, '../../assets/fonts');
const FONT_PATH_BY_WEIGHT = {
  Regular: join(FONT_DIRECTORY, 'NotoSans-Regular.ttf'),
  Medium: join(FONT_DIRECTORY, 'NotoSans-Medium.ttf'),
  Bold: join(FONT_DIRECTORY, 'NotoSans-Bold.ttf'),
};
/**
 * The distance from the vertical centre of a digit to the baseline, as a share of the font size.
 */
const BASELINE_OFFSET = 0.36;
const LINE_SPACING = 1.1;

export const COLORS = {
  text: '#111111',
  secondaryText: '#5F5F5F',
  rule: '#DADADA',
  surface: '#F3F3F3',
  accent: '#1B7526',
  danger: '#C62323',
  warning: '#8F5200',
  warningTint: '#F9ECD7',
};

/** The horizontal extent of an A4 page's content, in points. */
export const CONTENT = { left: 42, right: 553, width: 511 };

export type Pdf = PDFKit.PDFDocument;

export interface TextBox {
  left: number;
  width: number;
  centreY: number;
  size: number;
  /** Text that is too wide shrinks to this size before it is truncated. */
  minSize?: number;
  weight?: keyof typeof FONT_PATH_BY_WEIGHT;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

function selectFont(pdf: Pdf, { weight = 'Regular', size }: Pick<TextBox, 'weight' | 'size'>): Pdf {
  return pdf.font(FONT_PATH_BY_WEIGHT[weight], size);
}

function truncateToWidth(pdf: Pdf, text: string, width: number): string {
  const characters = [...text];
  let line = text;
  while (characters.length > 0 && pdf.widthOfString(line) > width) {
    characters.pop();
    line = `${characters.join('').trimEnd()}…`;
  }
  return line;
}

/** Draws one line that never leaves its box, so no text can add a page. */
export function drawText(pdf: Pdf, text: string, box: TextBox): void {
  if (text === '') {
    return;
  }
  const { left, width, centreY, size, minSize = size, align = 'left' } = box;
  const fullLine = text.replace(/[\t\r\n]+/g, ' ');
  selectFont(pdf, box);
  const fittingSize = Math.floor((10 * size * width) / pdf.widthOfString(fullLine)) / 10;
  const fontSize = Math.min(size, Math.max(minSize, fittingSize));
  pdf.fontSize(fontSize).fillColor(box.color ?? COLORS.text);
  const line = truncateToWidth(pdf, fullLine, width);
  const freeWidth = width - pdf.widthOfString(line);
  const x = left + { left: 0, center: freeWidth / 2, right: freeWidth }[align];
  pdf.text(line, x, centreY + fontSize * BASELINE_OFFSET, {
    lineBreak: false,
    baseline: 'alphabetic',
  });
}

/** Like `drawText`, but text that does not fit at `minSize` takes two lines. */
export function drawWrappedText(pdf: Pdf, text: string, box: TextBox & { minSize: number }): void {
  const font = { weight: box.weight, size: box.minSize };
  const breakIndex = text.indexOf(' ', text.length / 2 - 1);
  if (breakIndex < 0 || selectFont(pdf, font).widthOfString(text) <= box.width) {
    drawText(pdf, text, box);
    return;
  }
  const lineBox = { ...box, ...font };
  const lineOffset = (box.minSize * LINE_SPACING) / 2;
  drawText(pdf, text.slice(0, breakIndex), { ...lineBox, centreY: box.centreY - lineOffset });
  drawText(pdf, text.slice(breakIndex + 1), { ...lineBox, centreY: box.centreY + lineOffset });
}

export function drawRule(
  pdf: Pdf,
  left: number,
  width: number,
  y: number,
  color = COLORS.rule,
): void {
  pdf
    .moveTo(left, y)
    .lineTo(left + width, y)
    .lineWidth(0.5)
    .stroke(color);
}
