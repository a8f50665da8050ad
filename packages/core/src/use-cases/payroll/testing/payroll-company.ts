import { createTestCompany } from '../../../testing/test-company';
import { closeMonth, reopenMonth } from '../month-closing';
import { exportMonth } from '../month-export';
import { getPayrollOverview } from '../payroll-overview';

export const MAY = { month: '2026-05', centreId: null };

/** Adds the administrator's payroll actions to a test company. Their scope defaults to `MAY`. */
export function addPayrollActions(company) {
  const { adminContext, repositories } = company;
  const getPayroll = (scope = {}) => getPayrollOverview(adminContext, { ...MAY, ...scope });
  return {
    ...company,
    getPayroll,
    closeMonth: (input = {}) =>
      closeMonth(adminContext, { ...MAY, acceptWarnings: true, ...input }),
    reopenMonth: (scope = {}) => reopenMonth(adminContext, { ...MAY, ...scope }),
    exportMonth: (scope = {}) => exportMonth(adminContext, { ...MAY, ...scope }),
    listRows: async (scope = {}) => (await getPayroll(scope)).rows,
    listFindings: async (scope = {}) => (await getPayroll(scope)).findings,
    /** Without work weekdays, an employee's empty days are no findings. */
    addEmployeeWithoutFund: ({ term = {}, ...overrides } = {}) =>
      company.addEmployee({ term: { workWeekdays: [], ...term }, ...overrides }),
    updateType: (code, changes) =>
      repositories.interruptionTypes.save([{ ...company.types[code], ...changes }]),
  };
}

export async function createPayrollCompany(options = {}) {
  return addPayrollActions(await createTestCompany(options));
}
