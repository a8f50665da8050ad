import { randomUUID } from 'node:crypto';

export const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

const BUILD_INSTANT = '2026-01-01T00:00:00.000Z';
let sequenceNumber = 0;

function createCode() {
  sequenceNumber += 1;
  return String(sequenceNumber).padStart(5, '0');
}

export function buildCentre(overrides = {}) {
  return {
    id: randomUUID(),
    code: createCode(),
    name: 'Výroba',
    active: true,
    deleted: false,
    updatedAt: BUILD_INSTANT,
    ...overrides,
  };
}

export function buildJob(overrides = {}) {
  return { ...buildCentre(), name: 'Rám dopravníku', centreId: null, ...overrides };
}

/** 8 h from Monday to Friday at 200 CZK. */
export function buildTerm(overrides = {}) {
  return {
    validFrom: '2026-01-01',
    centreId: 'centre',
    hourlyRate: 200,
    dailyFundHours: 8,
    workWeekdays: [1, 2, 3, 4, 5],
    hasOvernightShifts: false,
    hasAutomaticBreak: false,
    ...overrides,
  };
}

/** `centreId` and `term` set the fields of the employee's only term. */
export function buildEmployee({ centreId = randomUUID(), term = {}, ...overrides } = {}) {
  return {
    id: randomUUID(),
    personalNo: createCode(),
    name: 'Jana Nováková',
    photoRef: null,
    employedFrom: null,
    employedUntil: null,
    archivedAt: null,
    terms: [buildTerm({ centreId, ...term })],
    updatedAt: BUILD_INSTANT,
    ...overrides,
  };
}

export function buildChip(overrides) {
  return {
    uid: '04A1B2',
    enrolledAt: BUILD_INSTANT,
    active: true,
    updatedAt: BUILD_INSTANT,
    ...overrides,
  };
}

export function buildUser(overrides) {
  const id = randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    name: 'Petr Svoboda',
    employeeId: null,
    role: 'employee',
    centreIds: [],
    canEdit: false,
    mustChangePassword: false,
    active: true,
    ...overrides,
  };
}

export function buildDevice(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Hlavní brána',
    mode: 'terminal',
    centreIds: [],
    photoOn: false,
    gpsOn: false,
    jobRequired: false,
    adminPinHash: 'plain:1234',
    userId: null,
    revoked: false,
    lastSeen: null,
    pendingCount: 0,
    lockLevel: null,
    appVersion: null,
    ...overrides,
  };
}

/** `at` may have any offset. */
export function buildRecord({ at = '2026-06-01T08:00:00+02:00', ...overrides }) {
  const instant = new Date(at).toISOString();
  return {
    id: randomUUID(),
    type: 'arrival',
    interruptionTypeId: null,
    jobId: null,
    at: instant,
    lat: null,
    lon: null,
    accuracyM: null,
    photoRef: null,
    deviceId: null,
    source: 'chip',
    syncState: 'synced',
    deleted: false,
    flags: [],
    isConfirmed: false,
    version: 1,
    receivedAt: instant,
    updatedAt: instant,
    ...overrides,
  };
}

export function buildAbsence(overrides) {
  return {
    id: randomUUID(),
    startDate: '2026-06-01',
    endDate: '2026-06-01',
    isHalfDay: false,
    deleted: false,
    version: 1,
    updatedAt: BUILD_INSTANT,
    ...overrides,
  };
}
