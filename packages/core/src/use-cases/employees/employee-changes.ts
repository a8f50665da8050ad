import type { EmployeeFields, EmployeeInput } from '../../api/employees';
import { DomainError } from '../../errors';
import type { Company } from '../../model/company';
import type { Employee, EmploymentTerm } from '../../model/employee';
import { getMonthOfDate } from '../../timesheet/local-time';
import { getNowInstant, type CompanyContext } from '../context';
import { applyTermChanges, getEmploymentStart, pickTermValues } from './term-changes';

export function getDefaultTermValues(
  company: Company,
): Omit<EmploymentTerm, 'validFrom' | 'centreId' | 'hourlyRate'> {
  return {
    dailyFundHours: 8,
    workWeekdays: [1, 2, 3, 4, 5],
    hasOvernightShifts: false,
    hasAutomaticBreak: company.defaultHasAutomaticBreak ?? false,
  };
}

/** A change without a date applies from the first of the current month. */
export function getDefaultValidFrom(today: string): string {
  return `${getMonthOfDate(today)}-01`;
}

/** In its first month a company enters existing staff. Later on, it enters new hires. */
export function getDefaultEmployedFrom(
  { trackingStartDate }: Company,
  today: string,
): string | null {
  const isPastFirstMonth =
    trackingStartDate !== null && getMonthOfDate(trackingStartDate) < getMonthOfDate(today);
  return isPastFirstMonth ? today : null;
}

function validateEmploymentDates(employedFrom: string | null, employedUntil: string | null): void {
  if (employedFrom !== null && employedUntil !== null && employedUntil < employedFrom) {
    throw new DomainError(
      'invalidDateRange',
      `employedUntil "${employedUntil}" must not precede employedFrom "${employedFrom}"`,
    );
  }
}

/** Throws `invalidDateRange`. */
export function buildNewEmployee(
  context: Pick<CompanyContext, 'clock' | 'company' | 'createId'>,
  input: EmployeeInput,
): Employee {
  const {
    personalNo,
    name,
    centreId,
    hourlyRate,
    employedFrom = null,
    employedUntil = null,
  } = input;
  validateEmploymentDates(employedFrom, employedUntil);
  const term = {
    validFrom: getEmploymentStart(employedFrom),
    centreId,
    hourlyRate,
    ...getDefaultTermValues(context.company),
    ...pickTermValues(input),
  };
  return {
    id: context.createId(),
    personalNo,
    name,
    photoRef: null,
    employedFrom,
    employedUntil,
    archivedAt: null,
    terms: [term],
    updatedAt: getNowInstant(context),
  };
}

/**
 * Applies the defined fields of `changes`, the term values from `validFrom` on. It leaves
 * `updatedAt` to the caller, so the result equals `employee` when nothing changes. Throws
 * `invalidDateRange`.
 */
export function applyEmployeeChanges(
  employee: Employee,
  changes: EmployeeFields,
  validFrom: string,
): Employee {
  const {
    personalNo = employee.personalNo,
    name = employee.name,
    employedFrom = employee.employedFrom,
    employedUntil = employee.employedUntil,
  } = changes;
  validateEmploymentDates(employedFrom, employedUntil);
  const changedEmployee = { ...employee, personalNo, name, employedFrom, employedUntil };
  return {
    ...changedEmployee,
    terms: applyTermChanges(changedEmployee, pickTermValues(changes), validFrom),
  };
}
