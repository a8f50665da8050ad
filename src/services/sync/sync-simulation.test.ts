import { DUPLICATE_WINDOW_MS } from '@tapsheet/core/timesheet/duplicates';
import { countBy, groupBy, range } from 'es-toolkit';
import {
  dropResponse,
  respondAsCaptivePortal,
  respondWithError,
  timeOut,
} from '../../testing/http-faults';
import { ARRIVAL, createSyncHarness, DEPARTURE } from './testing/sync-harness';

const SEED = 20260615;
const PUNCH_COUNT = 10_000;
const PRESSES_PER_ROUND = 100;
const EMPLOYEE_COUNT = 1000;
const FAULT_RATE = 0.2;
const TIMEOUT_MS = 120_000;

const refuseRequest = respondWithError(422, 'invalidInput');
const FAULTS = [
  timeOut,
  dropResponse,
  dropResponse,
  respondAsCaptivePortal,
  respondWithError(401, 'unauthorized'),
  refuseRequest,
  respondWithError(500, 'internalError'),
  respondWithError(503, 'serviceUnavailable'),
];

/** The Park-Miller generator. */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

const getRandom = createRandom(SEED);
const pickRandom = items => items[Math.floor(getRandom() * items.length)];

function selectFault({ data }, refusedEmployeeId) {
  if (getRandom() < FAULT_RATE) {
    return pickRandom(FAULTS);
  }
  return data?.includes(refusedEmployeeId) ? refuseRequest : undefined;
}

/** Punches offline, so that the devices disagree, and then lets most of them reconnect. */
async function runRound(harness, devices, employees) {
  const outcomes = [];
  devices.forEach(device => device.updateState({ isConnected: false }));
  for (let index = 0; index < PRESSES_PER_ROUND; index += 1) {
    const request = {
      employeeId: pickRandom(employees).id,
      action: pickRandom([ARRIVAL, DEPARTURE]),
    };
    outcomes.push(await pickRandom(devices).engine.savePunch(request));
    jest.setSystemTime(Date.now() + 1000);
  }
  for (const device of devices) {
    await device.changeState({ isConnected: getRandom() < 0.7 });
    if (getRandom() < 0.05) {
      await device.restartApp();
    }
  }
  await harness.advanceSeconds(5);
  return outcomes.filter(({ status }) => status === 'saved').map(({ record }) => record);
}

function classifyPunch(punch, recordsOfEmployee, failedIds) {
  if (recordsOfEmployee.some(({ id, at }) => id === punch.id && at === punch.at)) {
    return 'stored';
  }
  if (failedIds.has(punch.id)) {
    return 'failed';
  }
  const isRepeatedBy = ({ type, at }) =>
    type === punch.type && Math.abs(Date.parse(at) - Date.parse(punch.at)) <= DUPLICATE_WINDOW_MS;
  return recordsOfEmployee.some(isRepeatedBy) ? 'duplicate' : 'lost';
}

afterEach(() => jest.restoreAllMocks());

test(
  'stores, recognises as a duplicate or visibly fails each of 10,000 punches under faults',
  async () => {
    const harness = await createSyncHarness();
    const { team } = harness;
    const employees = await Promise.all(range(EMPLOYEE_COUNT).map(() => team.addColleague()));
    const devices = range(3).map(harness.createDevice);
    jest.spyOn(Math, 'random').mockImplementation(createRandom(SEED));
    for (const device of devices) {
      await device.signInAsTerminal(await team.addDevice());
      await harness.advanceSeconds(10);
      device.setFaults(request => selectFault(request, employees[0].id));
    }

    const punches = [];
    while (punches.length < PUNCH_COUNT) {
      punches.push(...(await runRound(harness, devices, employees)));
    }
    for (const device of devices) {
      device.clearFaults();
      await device.changeState({ isConnected: true });
    }

    const records = await team.listRecords();
    const recordsByEmployeeId = groupBy(records, record => record.employeeId);
    const queueItems = devices.flatMap(device => device.engine.listQueueItems());
    const failedIds = new Set(queueItems.map(item => item.record.id));
    const counts = countBy(punches, punch =>
      classifyPunch(punch, recordsByEmployeeId[punch.employeeId] ?? [], failedIds),
    );
    expect(queueItems.filter(item => item.failureCode === null)).toEqual([]);
    expect(counts).toEqual({
      stored: records.length,
      duplicate: expect.any(Number),
      failed: expect.any(Number),
    });
  },
  TIMEOUT_MS,
);
