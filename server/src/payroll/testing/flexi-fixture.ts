import { runPendingExports } from '@tapsheet/core/use-cases/payroll/export-runner';
import { createPayrollCompany } from '@tapsheet/core/use-cases/payroll/testing/payroll-company';
import { startFlexiStandIn } from '../../../../dev/server/flexi-stand-in';
import { createFlexiBusinessSystem } from '../flexi-business-system';

/** Gives each test of the enclosing suite a Flexi stand-in whose two hooks are Jest mocks. */
export function setUpFlexiStandIn() {
  const flexi = {};
  beforeEach(async () => {
    const hooks = { findRefusal: jest.fn(), onRequest: jest.fn() };
    Object.assign(flexi, hooks, await startFlexiStandIn(hooks));
  });
  afterEach(() => flexi.stopServer());
  return flexi;
}

/** Creates a company that exports to `flexi`, with one employee whom both systems know. */
export async function createExportingCompany(flexi, options = {}) {
  const company = await createPayrollCompany(options);
  const employee = await company.addEmployee({ personalNo: '00101' });

  async function sendMonth(scope = {}, settings = {}) {
    await company.closeMonth(scope);
    await company.exportMonth(scope);
    const businessSystem = createFlexiBusinessSystem({ ...flexi, ...settings });
    await runPendingExports(company.repositories, businessSystem);
  }

  return {
    ...company,
    employeeId: employee.id,
    person: flexi.addPerson('00101'),
    /** Closes what is open, then runs the export to its end. */
    sendMonth,
    addTypeAbsence: (code, startDate, endDate, fields = {}) =>
      company.addAbsence({
        employeeId: employee.id,
        interruptionTypeId: company.types[code].id,
        startDate,
        endDate,
        ...fields,
      }),
  };
}
