import type {
  BusinessSystem,
  EntrySender,
  PayrollEntry,
} from '@tapsheet/core/use-cases/payroll/business-system';
import { ABSENCE_EVIDENCE, buildAbsenceWrites, loadStoredAbsences } from './flexi-absences';
import { createFlexiHttp, type FlexiHttp, type FlexiRow, type FlexiSettings } from './flexi-http';
import { buildJobHourWrites, JOB_HOURS_EVIDENCE, loadStoredJobHours } from './flexi-job-hours';
import { loadPersonMatcher, type PersonFields } from './flexi-people';
import { verifyWages, writeWages } from './flexi-wages';
import { writeEmployeeRows, type RefusalHandler } from './flexi-writes';

type ExportStep = (entries: PayrollEntry[], onRefusal: RefusalHandler) => Promise<void>;

/** An employee whom one step refuses is left out of the later ones. */
async function runSteps(
  steps: ExportStep[],
  entries: PayrollEntry[],
): Promise<Map<string, string>> {
  const errors = new Map<string, string>();
  for (const runStep of steps) {
    const remainingEntries = entries.filter(entry => !errors.has(entry.employeeId));
    if (remainingEntries.length > 0) {
      await runStep(remainingEntries, (employeeId, error) => errors.set(employeeId, error));
    }
  }
  return errors;
}

async function openMonth(http: FlexiHttp, month: string): Promise<EntrySender> {
  const matchPerson = await loadPersonMatcher(http, month);
  const storedJobHours = await loadStoredJobHours(http, month);
  const storedAbsences = await loadStoredAbsences(http, month);

  function createAttendanceStep(
    evidence: string,
    buildRows: (entry: PayrollEntry, person: PersonFields) => FlexiRow[],
  ): ExportStep {
    return (entries, onRefusal) => {
      const writes = [];
      for (const entry of entries) {
        const match = matchPerson(entry.personalNo);
        if ('exportError' in match) {
          onRefusal(entry.employeeId, match.exportError);
        } else {
          writes.push({ employeeId: entry.employeeId, rows: buildRows(entry, match) });
        }
      }
      return writeEmployeeRows(http, evidence, writes, onRefusal);
    };
  }

  const steps: ExportStep[] = [
    createAttendanceStep(JOB_HOURS_EVIDENCE, (entry, person) =>
      buildJobHourWrites(month, entry, person, storedJobHours.get(entry.employeeId)),
    ),
    createAttendanceStep(ABSENCE_EVIDENCE, (entry, person) =>
      buildAbsenceWrites(month, entry, person, storedAbsences.get(entry.employeeId)),
    ),
    (entries, onRefusal) => writeWages(http, month, entries, onRefusal),
    (entries, onRefusal) => verifyWages(http, month, entries, onRefusal),
  ];
  return entries => runSteps(steps, entries);
}

/** The client of ABRA Flexi's REST API. It writes attendance first, then payroll. */
export function createFlexiBusinessSystem(settings: FlexiSettings): BusinessSystem {
  return {
    openMonth: (erpCompanyCode, month) =>
      openMonth(createFlexiHttp(settings, erpCompanyCode), month),
  };
}
