import type { Language } from '@tapsheet/core/formatters';
import type { InterruptionType } from '@tapsheet/core/model/catalog';
import { DEFAULT_INTERRUPTION_TYPES } from '@tapsheet/core/model/default-interruption-types';
import type { ReportScope } from '@tapsheet/core/use-cases/reports/month-report';

const cs = {
  fileName: 'dochazka',
  sheetTitle: 'Docházkový list',
  preliminary: 'Předběžné',
  preliminaryNote: 'Předběžné, měsíc není uzavřen',
  closed: 'Uzavřeno',
  summary: 'Souhrn',
  jobs: 'Zakázky',
  personalNo: 'Osobní číslo',
  name: 'Jméno',
  centre: 'Středisko',
  year: 'Rok',
  month: 'Měsíc',
  state: 'Stav',
  fundH: 'Fond',
  holidayFundH: 'Fond ve svátcích',
  workedH: 'Odpracováno',
  workedDayCount: 'Odpracované dny',
  paidAbsenceH: 'Placené volno',
  balanceH: 'Saldo',
  balanceToDateH: 'Saldo do včerejška',
  nightH: 'Práce v noci',
  weekendH: 'Práce o víkendu',
  publicHolidayH: 'Práce ve svátek',
  flaggedDayCount: 'Dny s chybou',
  wage: 'Základní mzda',
  currency: 'Kč',
  absence: 'Nepřítomnost',
  job: 'Zakázka',
  jobCode: 'Kód zakázky',
  day: 'Den',
  workTime: 'Od – do',
  notes: 'Přerušení a poznámky',
  shortWorkedH: 'Odprac.',
  shortPaidAbsenceH: 'Pl. volno',
  noEmployees: 'V tomto měsíci nejsou žádní zaměstnanci.',
  others: 'Ostatní',
  holiday: 'Svátek',
  automaticBreak: 'Automatická přestávka',
  employeeSignature: 'Datum a podpis zaměstnance',
  supervisorSignature: 'Datum a podpis vedoucího',
  createdAt: 'Vytvořeno',
  flags: {
    missingDeparture: 'Chybí odchod',
    unpairedRecord: 'Nespárovaný záznam',
    openInterruption: 'Neukončené přerušení',
  },
};
export type ReportLabels = typeof cs;

const en: ReportLabels = {
  fileName: 'attendance',
  sheetTitle: 'Attendance sheet',
  preliminary: 'Preliminary',
  preliminaryNote: 'Preliminary, the month is not closed',
  closed: 'Closed',
  summary: 'Summary',
  jobs: 'Jobs',
  personalNo: 'Personal number',
  name: 'Name',
  centre: 'Centre',
  year: 'Year',
  month: 'Month',
  state: 'State',
  fundH: 'Required',
  holidayFundH: 'Public holiday fund',
  workedH: 'Worked',
  workedDayCount: 'Days worked',
  paidAbsenceH: 'Paid absence',
  balanceH: 'Balance',
  balanceToDateH: 'Balance to yesterday',
  nightH: 'Night work',
  weekendH: 'Weekend work',
  publicHolidayH: 'Public holiday work',
  flaggedDayCount: 'Days with an error',
  wage: 'Base wage',
  currency: 'CZK',
  absence: 'Absence',
  job: 'Job',
  jobCode: 'Job code',
  day: 'Day',
  workTime: 'From – to',
  notes: 'Interruptions and notes',
  shortWorkedH: 'Worked',
  shortPaidAbsenceH: 'Paid leave',
  noEmployees: 'There are no employees in this month.',
  others: 'Others',
  holiday: 'Public holiday',
  automaticBreak: 'Automatic break',
  employeeSignature: 'Date and signature of the employee',
  supervisorSignature: 'Date and signature of the supervisor',
  createdAt: 'Created',
  flags: {
    missingDeparture: 'Missing departure',
    unpairedRecord: 'Unpaired record',
    openInterruption: 'Interruption not ended',
  },
};

export const LABELS_BY_LANGUAGE: Record<Language, ReportLabels> = { cs, en };

const ENGLISH_TYPE_NAMES = {
  BREAK: 'Break',
  DOCTOR: 'Doctor',
  TRIP: 'Business trip',
  HOLIDAY: 'Holiday',
  TOIL: 'Time off in lieu',
  SICK: 'Sick leave',
};

/** A default type is translated until the administrator renames it. */
export function getTypeName(type: InterruptionType, language: Language): string {
  const defaultType = DEFAULT_INTERRUPTION_TYPES.find(
    ({ code, name }) => code === type.code && name === type.name,
  );
  return defaultType && language === 'en' ? ENGLISH_TYPE_NAMES[defaultType.code] : type.name;
}

/** Names a key of `absenceH`. A deleted type may share its code with a current one. */
export function getAbsenceName(scope: ReportScope, code: string, language: Language): string {
  const types = scope.interruptionTypes.filter(candidate => candidate.code === code);
  const type = types.find(candidate => !candidate.deleted) ?? types[0];
  return type ? getTypeName(type, language) : code;
}

export function getJobLabel(scope: ReportScope, jobId: string): string {
  const job = scope.jobsById.get(jobId);
  return job ? `${job.code} ${job.name}` : '';
}
