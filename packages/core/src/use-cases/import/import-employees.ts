import { countBy, keyBy } from 'es-toolkit';
import type {
  ImportQuery,
  ImportResult,
  ParsedEmployeeFile,
  ParsedRow,
  RowResult,
} from '../../api/employee-import';
import { DomainError } from '../../errors';
import type { Centre } from '../../model/catalog';
import type { Employee } from '../../model/employee';
import { requireAdmin } from '../access';
import { runWithCompanyLock } from '../company-lock';
import { getNowInstant, getToday, type CompanyContext, type UseCaseContext } from '../context';
import { requireUnchangedClosedShifts } from '../employees/closed-shifts';
import { renameLinkedUsers } from '../users/user-names';
import { createCentreResolver } from './centre-resolver';
import { planRow, type RowPlan } from './row-plan';
import { loadEmployeeIndex } from './employee-index';

interface ImportPlan {
  rowPlans: RowPlan[];
  newCentres: Centre[];
  result: ImportResult;
}

function toRowResult(file: ParsedEmployeeFile, row: ParsedRow, plan: RowPlan): RowResult {
  if (plan.status !== 'refused') {
    const { name, employedFrom } = plan.employee;
    const values = { ...row.values, name, employedFrom: employedFrom ?? undefined };
    return { ...row, values, status: plan.status, changedFields: plan.changedFields };
  }
  const errors = plan.planErrors.map(error => ({
    ...error,
    column: file.columnByField[error.field] ?? null,
    value: String(row.values[error.field] ?? ''),
  }));
  return { ...row, status: 'refused', changedFields: [], errors: [...row.errors, ...errors] };
}

async function planImport(context: CompanyContext, file: ParsedEmployeeFile): Promise<ImportPlan> {
  const centres = createCentreResolver(context, await context.repositories.centres.list());
  const employees = await loadEmployeeIndex(context);
  const input = { context, centres, employees, today: getToday(context) };
  const plannedRows = file.rows.map(row => ({ row, plan: planRow(input, row) }));
  const rows = plannedRows.map(({ row, plan }) => toRowResult(file, row, plan));
  const counts = countBy(rows, (row): string => row.status);
  return {
    rowPlans: plannedRows.map(({ plan }) => plan),
    newCentres: centres.newCentres,
    result: {
      isSaved: false,
      counts: { created: 0, updated: 0, unchanged: 0, refused: 0, ...counts },
      rows,
      newCentreNames: centres.newCentres.map(centre => centre.name),
      ignoredColumns: file.ignoredColumns,
    },
  };
}

async function validateTermChanges(
  context: CompanyContext,
  storedEmployees: Employee[],
  writes: Exclude<RowPlan, { status: 'refused' }>[],
): Promise<void> {
  const storedEmployeesById = keyBy(storedEmployees, ({ id }) => id);
  for (const { employee, changedFields } of writes) {
    const storedEmployee = storedEmployeesById[employee.id];
    if (storedEmployee && changedFields.includes('hasOvernightShifts')) {
      await requireUnchangedClosedShifts(context, storedEmployee, employee);
    }
  }
}

async function savePlan(context: CompanyContext, plan: ImportPlan): Promise<void> {
  const { repositories } = context;
  const updatedAt = getNowInstant(context);
  const writes = plan.rowPlans.flatMap(rowPlan =>
    rowPlan.status === 'created' || rowPlan.status === 'updated' ? rowPlan : [],
  );
  const employees = writes.map(({ employee }) => ({ ...employee, updatedAt }));
  const chips = writes.flatMap(({ employee, newChipUid: uid }) =>
    uid ? { uid, employeeId: employee.id, active: true, enrolledAt: updatedAt, updatedAt } : [],
  );
  // Saving would lock the rows in file order, which can deadlock with a batch of punches.
  const storedEmployees = await repositories.employees.lock(employees.map(({ id }) => id));
  await validateTermChanges(context, storedEmployees, writes);
  await repositories.centres.save(plan.newCentres);
  await repositories.employees.save(employees);
  await repositories.chips.save(chips);
  await renameLinkedUsers(
    context,
    writes.filter(write => write.changedFields.includes('name')).map(write => write.employee),
  );
}

/** Saves every row or none. Throws `invalidRows`, whose `details` is the result. */
export async function importEmployees(
  context: UseCaseContext,
  file: ParsedEmployeeFile,
  { dryRun }: ImportQuery,
): Promise<ImportResult> {
  requireAdmin(context.caller);
  if (dryRun) {
    return (await planImport(context, file)).result;
  }
  return runWithCompanyLock(context, async transaction => {
    const plan = await planImport(transaction, file);
    const { result } = plan;
    if (result.counts.refused > 0) {
      const message = `${result.counts.refused} of ${result.rows.length} rows were refused; details.rows has the causes`;
      throw new DomainError('invalidRows', message, result);
    }
    await savePlan(transaction, plan);
    return { ...result, isSaved: true };
  });
}
