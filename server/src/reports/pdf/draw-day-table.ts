import type { ReportLabels } from '../report-labels';
import { COLORS, CONTENT, drawRule, drawText, drawWrappedText, type Pdf } from './drawing';
import type { DayRow } from './sheet-pages';

const ROW_HEIGHT = 14.2;
const FONT_SIZE = 8;
const MIN_FONT_SIZE = 5.8;

const DAY_BOX = { left: CONTENT.left + 4, width: 32 };
const DAY_NUMBER_BOX = { left: CONTENT.left + 2, width: 12, align: 'right' } as const;
const WEEKDAY_BOX = { left: CONTENT.left + 18, width: 20 };

const COLUMNS = [
  { field: 'workTime', label: 'workTime', box: { left: 86, width: 104 } },
  { field: 'notes', label: 'notes', box: { left: 196, width: 200 } },
  { field: 'workedH', label: 'shortWorkedH', box: { left: 396, width: 32, align: 'right' } },
  {
    field: 'paidAbsenceH',
    label: 'shortPaidAbsenceH',
    box: { left: 428, width: 43, align: 'right' },
  },
  { field: 'fundH', label: 'fundH', box: { left: 471, width: 40, align: 'right' } },
  { field: 'balanceH', label: 'balanceH', box: { left: 511, width: 38, align: 'right' } },
] as const;

function drawHeaderRow(pdf: Pdf, labels: ReportLabels, top: number): void {
  const centreY = top + ROW_HEIGHT / 2;
  const style = { centreY, size: 7.5, weight: 'Medium', color: COLORS.secondaryText } as const;
  drawText(pdf, labels.day, { ...style, ...DAY_BOX });
  COLUMNS.forEach(({ label, box }) => drawText(pdf, labels[label], { ...style, ...box }));
  drawRule(pdf, CONTENT.left, CONTENT.width, top + ROW_HEIGHT, COLORS.text);
}

function drawDayRow(pdf: Pdf, day: DayRow, top: number): void {
  if (day.isWeekendOrHoliday) {
    pdf.rect(CONTENT.left, top, CONTENT.width, ROW_HEIGHT).fill(COLORS.surface);
  }
  drawRule(pdf, CONTENT.left, CONTENT.width, top);
  const style = { centreY: top + ROW_HEIGHT / 2, size: FONT_SIZE, minSize: MIN_FONT_SIZE };
  drawText(pdf, day.dayNumber, { weight: 'Medium', ...style, ...DAY_NUMBER_BOX });
  drawText(pdf, day.weekday, { color: COLORS.secondaryText, ...style, ...WEEKDAY_BOX });
  for (const { field, box } of COLUMNS) {
    const color = day.isFlagged && field === 'notes' ? COLORS.danger : COLORS.text;
    drawWrappedText(pdf, day[field], { color, ...style, ...box });
  }
}

export function drawDayTable(pdf: Pdf, days: DayRow[], labels: ReportLabels, top: number): void {
  days.forEach((day, index) => drawDayRow(pdf, day, top + (index + 1) * ROW_HEIGHT));
  drawHeaderRow(pdf, labels, top);
  drawRule(pdf, CONTENT.left, CONTENT.width, top + (days.length + 1) * ROW_HEIGHT, COLORS.text);
}
