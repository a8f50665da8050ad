import { randomUUID } from 'node:crypto';
import { createTestCompany } from '../../../testing/test-company';
import { addTestTeam } from '../../../testing/test-team';
import { getNowInstant } from '../../context';
import { storeRecords } from '../store-records';

/** Returns each record's error code, or else its status. */
export function listRecordStatuses({ results }) {
  return results.map(({ status, error }) => error?.code ?? status);
}

/** Adds a test team with a terminal for its centre. */
export async function addPunchTeam(company) {
  const team = await addTestTeam(company);
  const terminal = await team.addDevice({ centreIds: [team.centre.id] });
  const terminalContext = team.getTerminalContext(terminal);
  const changeEmployee = changes =>
    team.repositories.employees.save([
      { ...team.employee, ...changes, updatedAt: getNowInstant(team) },
    ]);
  return {
    ...team,
    terminal,
    terminalContext,
    changeEmployee,
    /** Moves `employee` to a new centre from `validFrom` on. */
    transferEmployee: async validFrom => {
      const [term] = team.employee.terms;
      const centreId = (await team.addCentre()).id;
      await changeEmployee({ terms: [term, { ...term, validFrom, centreId }] });
    },
    addEmployeeOfOtherCentre: async (overrides = {}) =>
      team.addColleague({ centreId: (await team.addCentre()).id, ...overrides }),
    /** `localTime` is `MM-DD HH:mm:ss` in the summer of 2026. */
    buildPunch: (localTime = '06-15 08:00:00', overrides = {}) => ({
      id: randomUUID(),
      employeeId: team.employee.id,
      type: 'arrival',
      at: `2026-${localTime.replace(' ', 'T')}+02:00`,
      source: 'chip',
      ...overrides,
    }),
    sendRecords: async (records, context = terminalContext) =>
      listRecordStatuses(await storeRecords(context, records)),
    listRecords: () => team.repositories.records.list({}),
  };
}

export async function createPunchTeam(options = {}) {
  return addPunchTeam(await createTestCompany(options));
}
