import { createTestCompany } from './test-company';

/** Adds a centre with the employee Jana Nováková, her account and a supervisor with edit rights. */
export async function addTestTeam(company) {
  const centre = await company.addCentre();
  const employee = await company.addEmployee({ centreId: centre.id });
  const addSupervisor = (overrides = {}) =>
    company.addUser({ role: 'supervisor', centreIds: [centre.id], canEdit: true, ...overrides });
  const employeeUser = await company.addUser({ employeeId: employee.id, name: employee.name });
  const supervisor = await addSupervisor();
  return {
    ...company,
    centre,
    employee,
    employeeUser,
    supervisor,
    addSupervisor,
    employeeContext: company.getUserContext(employeeUser),
    supervisorContext: company.getUserContext(supervisor),
    addSupervisorContext: async overrides => company.getUserContext(await addSupervisor(overrides)),
    addColleague: (overrides = {}) =>
      company.addEmployee({ name: 'Karel Říha', centreId: centre.id, ...overrides }),
    /** Adds a record of `employee`. `localTime` is `MM-DD HH:mm` in the summer of 2026. */
    addPunch: (localTime, type, overrides = {}) =>
      company.addRecord({
        employeeId: employee.id,
        type,
        at: `2026-${localTime.replace(' ', 'T')}:00+02:00`,
        ...overrides,
      }),
    closeMonth: month => company.addClosedMonth(employee, month),
  };
}

export async function createTestTeam(options = {}) {
  return addTestTeam(await createTestCompany(options));
}
