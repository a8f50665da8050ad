import { createFormatters, type Language } from '@tapsheet/core/formatters';
import type { MonthSummary } from '@tapsheet/core/model/month';
import { getIsoWeekday, getLocalDate, isWeekend } from '@tapsheet/core/timesheet/local-time';
import { indexTypesById } from '@tapsheet/core/timesheet/segment-types';
import type {
  BatchMapper,
  MonthReport,
  ReportEntry,
} from '@tapsheet/core/use-cases/reports/month-report';
import { memoize, sumBy } from 'es-toolkit';
import {
  getAbsenceName,
  getJobLabel,
  LABELS_BY_LANGUAGE,
  type ReportLabels,
} from '../report-labels';
import { formatDay, type DayTexts, type SheetFormat } from './day-rows';

const MAX_FIGURE_COUNT = 7;
const PREMIUM_FIELDS = ['nightH', 'weekendH', 'publicHolidayH', 'holidayFundH'] as const;

export interface Figure {
  label: string;
  value: string;
}

export interface DayRow extends DayTexts {
  dayNumber: string;
  weekday: string;
  balanceH: string;
  isWeekendOrHoliday: boolean;
  isFlagged: boolean;
}

/** Every text of one employee's page. */
export interface SheetPage {
  name: string;
  details: string;
  isPreliminary: boolean;
  totals: Figure[];
  days: DayRow[];
  sections: { title: string; figures: Figure[] }[];
}

export interface SheetDocument {
  language: Language;
  labels: ReportLabels;
  companyName: string;
  monthName: string;
  footer: string;
  pages: SheetPage[];
}

/** Lists the largest amounts first, and sums those that do not fit on the page. */
function listHours(
  hoursByKey: Record<string, number>,
  getLabel: (key: string) => string,
  { labels, formatDuration }: SheetFormat,
): Figure[] {
  const entries = Object.entries(hoursByKey).sort(([, a], [, b]) => b - a);
  const figures = entries.map(([key, hours]) => ({
    label: getLabel(key),
    value: formatDuration(hours),
  }));
  if (figures.length <= MAX_FIGURE_COUNT) {
    return figures;
  }
  const otherEntries = entries.slice(MAX_FIGURE_COUNT - 1);
  const label = `${labels.others} (${otherEntries.length})`;
  const value = formatDuration(sumBy(otherEntries, ([, hours]) => hours));
  return [...figures.slice(0, MAX_FIGURE_COUNT - 1), { label, value }];
}

function listTotals(summary: MonthSummary, format: SheetFormat): Figure[] {
  const { labels, formatDuration } = format;
  const balanceH = summary.state === 'open' ? summary.balanceToDateH : summary.balanceH;
  const totals = [
    { label: labels.workedH, value: formatDuration(summary.workedH) },
    { label: labels.paidAbsenceH, value: formatDuration(summary.paidAbsenceH) },
    { label: labels.fundH, value: formatDuration(summary.fundH) },
    {
      label: balanceH === summary.balanceH ? labels.balanceH : labels.balanceToDateH,
      value: format.formatBalance(balanceH),
    },
  ];
  return format.scope.includesWage
    ? [...totals, { label: labels.wage, value: format.formatMoney(summary.wage) }]
    : totals;
}

function listSections(summary: MonthSummary, format: SheetFormat): SheetPage['sections'] {
  const { scope, language, labels, formatDuration } = format;
  const summaryFigures = [
    { label: labels.workedDayCount, value: String(summary.workedDayCount) },
    ...PREMIUM_FIELDS.map(field => ({
      label: labels[field],
      value: formatDuration(summary[field]),
    })),
  ];
  const absences = listHours(
    summary.absenceH,
    code => getAbsenceName(scope, code, language),
    format,
  );
  return [
    { title: labels.summary, figures: summaryFigures },
    { title: labels.absence, figures: absences },
    { title: labels.jobs, figures: listHours(summary.jobH, id => getJobLabel(scope, id), format) },
  ].filter(section => section.figures.length > 0);
}

function listDayRows({ days, summary, absenceSpans }: ReportEntry, format: SheetFormat): DayRow[] {
  const today = getLocalDate(format.scope.createdAtMs, format.scope.calendar.timezone);
  return days.map((day, index) => {
    const isoWeekday = getIsoWeekday(day.date);
    const isFinal = summary.state !== 'open' || day.date < today;
    const hasBalance = isFinal && (day.fundH > 0 || day.balanceH !== 0);
    return {
      ...formatDay(day, absenceSpans, format),
      dayNumber: String(index + 1),
      weekday: format.formatWeekday(isoWeekday),
      balanceH: hasBalance ? format.formatBalance(day.balanceH) : '',
      isWeekendOrHoliday: isWeekend(isoWeekday) || day.isHoliday,
      isFlagged: day.flags.length > 0,
    };
  });
}

function buildPage(entry: ReportEntry, format: SheetFormat): SheetPage {
  const { employee, summary } = entry;
  const { labels, scope } = format;
  const centreName = scope.centresById.get(summary.centreId)?.name;
  return {
    name: employee.name,
    details: `${labels.personalNo}: ${employee.personalNo} · ${labels.centre}: ${centreName}`,
    isPreliminary: summary.state === 'open',
    totals: listTotals(summary, format),
    days: listDayRows(entry, format),
    sections: listSections(summary, format),
  };
}

export function createPageMapper(language: Language): BatchMapper<SheetPage> {
  return (entries, scope) => {
    const formatters = createFormatters(language, scope.calendar.timezone);
    const format = {
      ...formatters,
      formatWeekday: memoize(formatters.formatWeekday),
      scope,
      language,
      labels: LABELS_BY_LANGUAGE[language],
      typesById: indexTypesById(scope.interruptionTypes),
    };
    return entries.map(entry => buildPage(entry, format));
  };
}

export function buildSheetDocument(
  { scope, items }: MonthReport<SheetPage>,
  language: Language,
): SheetDocument {
  const labels = LABELS_BY_LANGUAGE[language];
  const { formatMonth, formatDateTime } = createFormatters(language, scope.calendar.timezone);
  return {
    language,
    labels,
    companyName: scope.companyName,
    monthName: formatMonth(scope.calendar.month),
    footer: `Tapsheet · ${labels.createdAt} ${formatDateTime(scope.createdAtMs)}`,
    pages: items,
  };
}
