import { groupBy, keyBy, round, sumBy } from 'es-toolkit';
import { requireFound } from '../../errors';
import type { InterruptionType, Job } from '../../model/catalog';
import type { MonthSheet, MonthSummary } from '../../model/month';
import type { ExportSheet } from '../../repositories/payroll-repositories';
import type { Repositories } from '../../repositories/repositories';
import { getMonthDateRange, HOUR_MINUTES, toHours, toMinutes } from '../../timesheet/local-time';
import { listAbsencePeriods, sumAbsenceMinutes, type MappedType } from './absence-periods';
import type { PayrollEntry } from './business-system';

/** The mapping is the current one, so that a wrong `flexiCode` can be fixed without reopening. */
function listMappedTypes(sheet: ExportSheet, currentTypes: InterruptionType[]): MappedType[] {
  const absenceTypes = sheet.typeSnapshots.filter(type => !type.countsAsWork);
  return absenceTypes.flatMap(type => {
    const flexiCode = currentTypes.find(({ id, deleted }) => id === type.id && !deleted)?.flexiCode;
    // Flexi stores codes in upper case, and a period must equal the one that is read back.
    return flexiCode ? [{ ...type, flexiCode: flexiCode.toUpperCase() }] : [];
  });
}

function calculateHourlyPay(
  { summary, days }: MonthSheet,
  mappedTypes: MappedType[],
): Pick<PayrollEntry, 'paidH' | 'wage'> {
  const paidTypes = mappedTypes.filter(type => type.paid);
  const mappedMinutes = sumBy(days, day => sumAbsenceMinutes(day, paidTypes));
  const mappedRateMinutes = sumBy(days, day => sumAbsenceMinutes(day, paidTypes) * day.hourlyRate);
  const paidMinutes = toMinutes(summary.workedH + summary.paidAbsenceH);
  return {
    paidH: toHours(paidMinutes - mappedMinutes),
    wage: round(summary.wage - round(mappedRateMinutes / HOUR_MINUTES, 2), 2),
  };
}

function listJobHours(
  { jobH, workedH }: MonthSummary,
  jobsById: Record<string, Job>,
): PayrollEntry['jobHours'] {
  const jobHours = Object.entries(jobH).map(([jobId, hours]) => ({
    job: requireFound(jobsById[jobId], 'job', jobId),
    hours,
  }));
  const otherMinutes = toMinutes(workedH - sumBy(jobHours, item => item.hours));
  return otherMinutes > 0 ? [...jobHours, { job: null, hours: toHours(otherMinutes) }] : jobHours;
}

export async function loadPayrollEntries(
  repositories: Repositories,
  month: string,
  sheets: ExportSheet[],
): Promise<PayrollEntry[]> {
  const employeeIds = sheets.map(sheet => sheet.summary.employeeId);
  const employees = await repositories.employees.list({ ids: employeeIds });
  const employeesById = keyBy(employees, employee => employee.id);
  const centresById = keyBy(await repositories.centres.list(), centre => centre.id);
  const jobsById = keyBy(await repositories.jobs.list(), job => job.id);
  const currentTypes = await repositories.interruptionTypes.list();
  const absences = await repositories.absences.list({
    employeeIds,
    range: getMonthDateRange(month),
  });
  const absencesByEmployeeId = groupBy(absences, absence => absence.employeeId);

  return sheets.map(sheet => {
    const { employeeId, centreId } = sheet.summary;
    const mappedTypes = listMappedTypes(sheet, currentTypes);
    return {
      employeeId,
      personalNo: requireFound(employeesById[employeeId], 'employee', employeeId).personalNo,
      centreCode: requireFound(centresById[centreId], 'centre', centreId).code,
      jobHours: listJobHours(sheet.summary, jobsById),
      absences: listAbsencePeriods(sheet.days, mappedTypes, absencesByEmployeeId[employeeId] ?? []),
      ...calculateHourlyPay(sheet, mappedTypes),
    };
  });
}
