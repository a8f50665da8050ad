import type { ImportField, ImportValues, ParsedRow, RowError } from '../../api/employee-import';
import type { EmployeeFields } from '../../api/employees';
import type { Centre } from '../../model/catalog';
import { getTermOnDate, type Employee } from '../../model/employee';
import type { CompanyContext } from '../context';
import {
  applyEmployeeChanges,
  buildNewEmployee,
  getDefaultEmployedFrom,
  getDefaultValidFrom,
} from '../employees/employee-changes';
import { listChangedTermFields, pickTermValues } from '../employees/term-changes';
import type { CentreResolver } from './centre-resolver';
import type { EmployeeIndex } from './employee-index';

const UNDATED_FIELDS = ['name', 'employedFrom', 'employedUntil'] as const;

interface PlanningInput {
  context: CompanyContext;
  today: string;
  employees: EmployeeIndex;
  centres: CentreResolver;
}

type PlanError = Pick<RowError, 'code' | 'conflict'> & { field: ImportField };

export type RowPlan =
  | { status: 'refused'; planErrors: PlanError[] }
  | {
      status: 'created' | 'updated' | 'unchanged';
      employee: Employee;
      changedFields: ImportField[];
      newChipUid: string | undefined;
    };

/** A row with what it refers to in the company. */
interface MatchedRow extends ParsedRow {
  storedEmployee: Employee | undefined;
  centreMatches: Centre[];
  chipHolder: Employee | undefined;
  newChipUid: string | undefined;
  fields: EmployeeFields;
}

function matchRow({ employees, centres }: PlanningInput, row: ParsedRow): MatchedRow {
  const { personalNo = '', chipUid } = row.values;
  const centreMatches = centres.resolveCentres(row.values);
  const chipHolder = chipUid ? employees.findChipHolder(chipUid) : undefined;
  return {
    ...row,
    storedEmployee: employees.findByPersonalNo(personalNo),
    centreMatches,
    chipHolder,
    newChipUid: chipHolder ? undefined : chipUid,
    fields: { ...row.values, centreId: centreMatches[0]?.id },
  };
}

/** A file describes the present, so by default it never reaches back before today's term. */
function getValidFrom(employee: Employee, values: ImportValues, today: string): string {
  const termStart = getTermOnDate(employee.terms, today).validFrom;
  const monthStart = getDefaultValidFrom(today);
  return values.validFrom ?? (termStart > monthStart ? termStart : monthStart);
}

/** Someone who has already left gets no default, which would follow their last day. */
function getNewEmployedFrom(
  { context, today }: PlanningInput,
  { employedFrom, employedUntil }: ImportValues,
): string | null {
  const hasLeft = (employedUntil ?? today) < today;
  return employedFrom ?? (hasLeft ? null : getDefaultEmployedFrom(context.company, today));
}

function getCentreField({ centre }: ImportValues): ImportField {
  return centre === undefined ? 'centreCode' : 'centre';
}

function listNewEmployeeErrors(
  { values, errors }: MatchedRow,
  employees: EmployeeIndex,
): PlanError[] {
  const { personalNo, name, centre = values.centreCode, hourlyRate } = values;
  const similarEmployee = personalNo && name ? employees.findSimilar(personalNo, name) : undefined;
  if (similarEmployee) {
    return [
      { code: 'similarPersonalNo', field: 'personalNo', conflict: similarEmployee.personalNo },
    ];
  }
  const requiredValues = { personalNo, name, centre, hourlyRate };
  return (personalNo ? (['name', 'centre', 'hourlyRate'] as const) : (['personalNo'] as const))
    .filter(field => requiredValues[field] === undefined)
    .filter(field => !errors.some(error => error.field === field || error.field === null))
    .map(field => ({ code: 'missingValue', field }));
}

function listPlanErrors({ employees, today }: PlanningInput, row: MatchedRow): PlanError[] {
  const { values, storedEmployee: stored, centreMatches, chipHolder } = row;
  const planErrors = stored ? [] : listNewEmployeeErrors(row, employees);
  const storedTerm = stored && getTermOnDate(stored.terms, getValidFrom(stored, values, today));
  if (centreMatches.length > 1) {
    planErrors.push({ code: 'ambiguousCentre', field: 'centre' });
  } else if (centreMatches.some(centre => !centre.active && centre.id !== storedTerm?.centreId)) {
    planErrors.push({ code: 'inactiveCentre', field: getCentreField(values) });
  }
  const { employedFrom, employedUntil } = { ...stored, ...values };
  if (employedFrom && employedUntil && employedUntil < employedFrom) {
    const field = values.employedUntil ? 'employedUntil' : 'employedFrom';
    planErrors.push({ code: 'invalidDateRange', field });
  }
  if (chipHolder && chipHolder.id !== stored?.id) {
    planErrors.push({ code: 'chipInUse', field: 'chipUid', conflict: chipHolder.name });
  }
  return planErrors;
}

function planUpdate(stored: Employee, row: MatchedRow, today: string): RowPlan {
  const { fields, newChipUid } = row;
  const validFrom = getValidFrom(stored, row.values, today);
  const employee = applyEmployeeChanges(stored, fields, validFrom);
  const changedFields: ImportField[] = [
    ...UNDATED_FIELDS.filter(field => employee[field] !== stored[field]),
    ...listChangedTermFields(getTermOnDate(stored.terms, validFrom), pickTermValues(fields)).map(
      field => (field === 'centreId' ? getCentreField(row.values) : field),
    ),
    ...(newChipUid ? ['chipUid' as const] : []),
  ];
  if (changedFields.length === 0) {
    return { status: 'unchanged', employee, changedFields, newChipUid };
  }
  return stored.archivedAt === null
    ? { status: 'updated', employee, changedFields, newChipUid }
    : { status: 'refused', planErrors: [{ code: 'employeeArchived', field: 'personalNo' }] };
}

/** Decides what one row does. The `planErrors` of a refusal add to the row's own `errors`. */
export function planRow(input: PlanningInput, parsedRow: ParsedRow): RowPlan {
  const row = matchRow(input, parsedRow);
  const planErrors = listPlanErrors(input, row);
  const isValid = row.errors.length + planErrors.length === 0;
  if (isValid && row.storedEmployee) {
    return planUpdate(row.storedEmployee, row, input.today);
  }
  const { personalNo, name, centreId, hourlyRate } = row.fields;
  if (isValid && personalNo && name && centreId && hourlyRate !== undefined) {
    const employedFrom = getNewEmployedFrom(input, row.values);
    const employeeInput = { ...row.fields, personalNo, name, centreId, hourlyRate, employedFrom };
    const employee = buildNewEmployee(input.context, employeeInput);
    return { status: 'created', employee, changedFields: [], newChipUid: row.newChipUid };
  }
  return { status: 'refused', planErrors };
}
