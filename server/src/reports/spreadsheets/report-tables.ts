import type { Language } from '@tapsheet/core/formatters';
import type { MonthSummary } from '@tapsheet/core/model/month';
import { compareText } from '@tapsheet/core/text';
import type {
  MonthReport,
  ReportEntry,
  ReportScope,
} from '@tapsheet/core/use-cases/reports/month-report';
import { uniq } from 'es-toolkit';
import {
  getAbsenceName,
  getJobLabel,
  LABELS_BY_LANGUAGE,
  type ReportLabels,
} from '../report-labels';

const HOUR_FIELDS = [
  'fundH',
  'workedH',
  'paidAbsenceH',
  'balanceH',
  'nightH',
  'weekendH',
  'publicHolidayH',
  'holidayFundH',
] as const;

export type ColumnType = 'code' | 'name' | 'integer' | 'hours' | 'money';
type TableValue = string | number | undefined;

export interface ReportTable {
  title: string;
  columns: { title: string; type: ColumnType }[];
  rows: TableValue[][];
}

interface SummaryRow extends Omit<MonthSummary, 'absenceH'> {
  personalNo: string;
  name: string;
  centreName: string | undefined;
  absenceH: Map<string, number>;
}

type Column<Row = SummaryRow> = [
  title: string,
  type: ColumnType,
  getValue: (row: Row) => TableValue,
];
type SummaryReport = MonthReport<SummaryRow>;

export function toSummaryRows(entries: ReportEntry[], scope: ReportScope): SummaryRow[] {
  return entries.map(({ employee, summary }) => ({
    ...summary,
    personalNo: employee.personalNo,
    name: employee.name,
    centreName: scope.centresById.get(summary.centreId)?.name,
    absenceH: new Map(Object.entries(summary.absenceH)),
  }));
}

function buildTable<Row>(title: string, columns: Column<Row>[], rows: Row[]): ReportTable {
  return {
    title,
    columns: columns.map(([columnTitle, type]) => ({ title: columnTitle, type })),
    rows: rows.map(row => columns.map(([, , getValue]) => getValue(row))),
  };
}

function sortByTitle(columns: Column[]): Column[] {
  return columns.toSorted(([a], [b]) => compareText(a, b));
}

function listIdentityColumns(labels: ReportLabels): Column[] {
  return [
    [labels.personalNo, 'code', row => row.personalNo],
    [labels.name, 'name', row => row.name],
    [labels.centre, 'name', row => row.centreName],
    [labels.year, 'integer', row => Number(row.month.slice(0, 4))],
    [labels.month, 'integer', row => Number(row.month.slice(5))],
  ];
}

/** Every active type has a column, so that the layout stays the same from month to month. */
function listAbsenceColumns({ scope, items }: SummaryReport, language: Language): Column[] {
  const codes = uniq([
    ...scope.interruptionTypes
      .filter(type => type.active && !type.countsAsWork)
      .map(type => type.code),
    ...items.flatMap(row => [...row.absenceH.keys()]),
  ]);
  return sortByTitle(
    codes.map(code => [
      `${getAbsenceName(scope, code, language)} (h)`,
      'hours',
      row => row.absenceH.get(code) ?? 0,
    ]),
  );
}

function listSummaryColumns(report: SummaryReport, language: Language): Column[] {
  const labels = LABELS_BY_LANGUAGE[language];
  return [
    ...listIdentityColumns(labels),
    [labels.state, 'code', row => (row.state === 'open' ? labels.preliminary : labels.closed)],
    [`${labels.wage} (${labels.currency})`, 'money', row => row.wage],
    [labels.workedDayCount, 'integer', row => row.workedDayCount],
    ...HOUR_FIELDS.map((field): Column => [`${labels[field]} (h)`, 'hours', row => row[field]]),
    [labels.flaggedDayCount, 'integer', row => row.flaggedDayCount],
    ...listAbsenceColumns(report, language),
  ];
}

/** The summary, with one more column for each job that has hours in the month. */
export function buildCsvTable(report: SummaryReport, language: Language): ReportTable {
  const labels = LABELS_BY_LANGUAGE[language];
  const jobIds = uniq(report.items.flatMap(row => Object.keys(row.jobH)));
  const jobColumns = sortByTitle(
    jobIds.map(id => [
      `${labels.job} ${getJobLabel(report.scope, id)} (h)`,
      'hours',
      row => row.jobH[id],
    ]),
  );
  const columns = [...listSummaryColumns(report, language), ...jobColumns];
  return buildTable(labels.summary, columns, report.items);
}

/** The summary, and a table with one row for each employee and job. */
export function buildWorkbookTables(report: SummaryReport, language: Language): ReportTable[] {
  const labels = LABELS_BY_LANGUAGE[language];
  const jobRows = report.items.flatMap(row =>
    Object.entries(row.jobH).map(([id, hours]) => ({
      ...row,
      hours,
      job: report.scope.jobsById.get(id),
    })),
  );
  const jobColumns: Column<(typeof jobRows)[number]>[] = [
    ...listIdentityColumns(labels),
    [labels.jobCode, 'code', row => row.job?.code],
    [labels.job, 'name', row => row.job?.name],
    [`${labels.workedH} (h)`, 'hours', row => row.hours],
  ];
  return [
    buildTable(labels.summary, listSummaryColumns(report, language), report.items),
    buildTable(labels.jobs, jobColumns, jobRows),
  ];
}
