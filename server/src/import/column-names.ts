import type { ImportField } from '@tapsheet/core/api/employee-import';
import { foldText } from '@tapsheet/core/text';

export type ColumnKind = ImportField | 'givenName' | 'surname' | 'surnameFirstName' | 'centreName';

const MAX_HEADER_LENGTH = 100;
const UNIT_PATTERN = /\(.*\)|\[.*\]|\s(v |in )?(kc|czk)\b.*/g;

/** Comma-separated spellings. A header that can mean several things, such as "Úvazek", has none. */
const SPELLINGS: [ColumnKind, string][] = [
  ['personalNo', 'osobní číslo, os. číslo, os. č., os. čís., osobní č., osob. číslo, osb. čís.'],
  ['personalNo', 'číslo zaměstnance, číslo pracovníka, evidenční číslo, ev. č., ID zaměstnance'],
  ['personalNo', 'personal number, personal no, personnel number, personnel no, payroll number'],
  ['personalNo', 'employee number, employee no, employee ID, staff number, staff no, staff ID'],
  ['name', 'jméno, celé jméno, jméno a příjmení, jméno příjmení, jméno zaměstnance, zaměstnanec'],
  ['name', 'pracovník, name, full name, employee, employee name'],
  ['givenName', 'křestní jméno, křestní, first name, given name, forename'],
  ['surname', 'příjmení, surname, last name, family name'],
  ['surnameFirstName', 'příjmení a jméno, příjmení jméno, surname and name, last name first name'],
  ['centre', 'středisko, nákladové středisko, oddělení, útvar'],
  ['centre', 'centre, center, cost centre, cost center, department'],
  ['centreCode', 'kód střediska, číslo střediska, č. střediska, centre code, center code'],
  ['centreCode', 'cost centre code, cost center code, department code'],
  ['centreName', 'název střediska, centre name, center name, cost centre name, cost center name'],
  ['centreName', 'department name'],
  ['hourlyRate', 'hodinová sazba, hod. sazba, sazba, sazba za hodinu, sazba/h, sazba/hod, Kč/h'],
  ['hourlyRate', 'Kč/hod, hodinová mzda, hod. mzda, mzda za hodinu, hodinový tarif'],
  ['hourlyRate', 'hourly rate, hourly wage, hourly pay, rate, pay rate, rate per hour'],
  ['dailyFundHours', 'denní fond, denní fond hodin, denní úvazek, denní pracovní doba, fond'],
  ['dailyFundHours', 'hodin denně, daily fund, daily fund hours, daily hours, hours per day'],
  ['workWeekdays', 'pracovní dny, prac. dny, pracovní dny v týdnu, dny v týdnu'],
  ['workWeekdays', 'work weekdays, work days, working days, weekdays'],
  ['hasOvernightShifts', 'noční směny, noční směna, noční, směny přes půlnoc, přes půlnoc'],
  ['hasOvernightShifts', 'overnight shifts, has overnight shifts, overnight, night shifts'],
  ['hasAutomaticBreak', 'automatická přestávka, aut. přestávka, automatická pauza'],
  ['hasAutomaticBreak', 'automatic break, has automatic break, auto break'],
  ['employedFrom', 'datum nástupu, den nástupu, nástup, zaměstnán od, pracovní poměr od'],
  ['employedFrom', 'začátek pracovního poměru, vznik pracovního poměru, employed from'],
  ['employedFrom', 'start date, hire date, date of hire, employment start'],
  ['employedUntil', 'datum ukončení, ukončení, datum výstupu, výstup, datum odchodu'],
  ['employedUntil', 'zaměstnán do, pracovní poměr do, konec pracovního poměru, employed until'],
  ['employedUntil', 'employed to, end date, termination date, leaving date, employment end'],
  ['validFrom', 'platí od, platnost od, platné od, valid from, applies from, effective from'],
  ['chipUid', 'čip, číslo čipu, kód čipu, ID čipu, UID čipu, NFC čip, karta, číslo karty'],
  ['chipUid', 'chip, chip UID, chip ID, chip number, card, card number, UID, NFC, RFID'],
];

/** Drops case, diacritics, punctuation and a unit such as "(Kč/h)". */
function toHeaderKey(header: string): string {
  return foldText(header)
    .replace(UNIT_PATTERN, '')
    .replace(/[^a-z0-9]/g, '');
}

const KIND_BY_HEADER_KEY = new Map(
  SPELLINGS.flatMap(([kind, spellings]) =>
    spellings.split(', ').map(spelling => [toHeaderKey(spelling), kind] as const),
  ),
);

export function findColumnKind(header: string): ColumnKind | undefined {
  return header === '' || header.length > MAX_HEADER_LENGTH
    ? undefined
    : KIND_BY_HEADER_KEY.get(toHeaderKey(header));
}
