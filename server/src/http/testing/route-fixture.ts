import { buildTerm, JPEG } from '@tapsheet/core/testing/entity-builders';
import { createTestCompany } from '@tapsheet/core/testing/test-company';
import { createTestTeam } from '@tapsheet/core/testing/test-team';
import { createRequest } from '@tapsheet/core/use-cases/approvals/request-creation';
import { closeMonth } from '@tapsheet/core/use-cases/payroll/month-closing';
import { saveRecordPhoto } from '@tapsheet/core/use-cases/photos/photos';

export const POSITION = { lat: 50.087654, lon: 14.421234, accuracyM: 12 };
export const HOURLY_RATE = 187.53;
/** The employee's wage in May and in June. */
export const WAGE = 1500.24;
export const PIN_HASH = 'pin-hash-of-another-device';

async function addAttendance(team) {
  const { employee, types } = team;
  const terms = [buildTerm({ centreId: team.centre.id, hourlyRate: HOURLY_RATE })];
  await team.repositories.employees.save([{ ...employee, terms }]);
  await team.addShift(employee.id, '2026-05-11', '08:00', '16:00');
  await team.addShift(employee.id, '2026-06-11', '08:00', '16:00');
  const record = await team.addPunch('06-12 08:00', 'arrival', POSITION);
  const rejectedRecord = await team.addRejectedRecord('futureTime', {
    employeeId: employee.id,
    ...POSITION,
  });
  await closeMonth(team.adminContext, { month: '2026-05', centreId: null, acceptWarnings: true });
  return {
    record,
    rejectedRecord,
    photo: await saveRecordPhoto(team.adminContext, record.id, JPEG),
    absence: await team.addAbsence({ employeeId: employee.id, interruptionTypeId: types.SICK.id }),
    approvalRequest: await createRequest(team.employeeContext, {
      kind: 'correction',
      recordId: record.id,
      type: 'arrival',
      at: '2026-06-12T05:00:00.000Z',
      interruptionTypeId: null,
      deleted: false,
      reason: 'Fronta u terminálu',
    }),
  };
}

/** Each user of the company has an employee, so that the self-service routes are open to them. */
function createClient(server, team, caller) {
  const { database, host, centre, settings } = team;
  const createUserClient = async rights => {
    const { id: employeeId } = await team.addColleague({ employedFrom: '2026-06-01' });
    return server.createUserClient(await team.addUser({ employeeId, ...rights }));
  };
  const createSupervisorClient = ({ id }, canEdit) =>
    createUserClient({ role: 'supervisor', centreIds: [id], canEdit });
  const factoryByCaller = {
    anonymous: () => server.anonymousClient,
    terminal: async () => server.createTerminalClient(await team.addDevice(), settings.id),
    colleague: () => createUserClient({ role: 'employee' }),
    employee: () => server.createUserClient(team.employeeUser),
    otherCentreSupervisor: async () => createSupervisorClient(await team.addCentre(), true),
    readOnlySupervisor: () => createSupervisorClient(centre, false),
    otherCompanyAdmin: async () =>
      server.createUserClient((await createTestCompany({ database, host })).admin),
    supervisor: () => createSupervisorClient(centre, true),
    admin: () => createUserClient({ role: 'admin', canEdit: true }),
  };
  return factoryByCaller[caller]();
}

/**
 * Creates a company with one entity of each kind. All attendance belongs to `employee`.
 * May 2026 is closed, and 12 June lacks a departure.
 */
export async function createRouteFixture(server) {
  const { database, host } = server.company;
  const team = await createTestTeam({ database, host });
  return {
    ...team,
    createClient: caller => createClient(server, team, caller),
    tokens: server.adminClient.tokens,
    ...(await addAttendance(team)),
    job: await team.addJob(),
    chip: await team.addChip({ employeeId: team.employee.id }),
    device: await team.addDevice({ adminPinHash: PIN_HASH }),
    phone: await team.addDevice({ mode: 'mobile', adminPinHash: PIN_HASH }),
  };
}
