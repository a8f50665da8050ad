import { randomUUID } from 'node:crypto';
import { JPEG } from '@tapsheet/core/testing/entity-builders';
import {
  ADMIN_ONLY,
  allowCallers,
  ANY_ADMIN,
  ANY_MANAGER,
  ANY_SESSION,
  ANY_USER,
  EDITORS,
  MANAGERS,
  READERS,
  USERS,
} from './access-policies';
import { POSITION } from './route-fixture';

const month = '2026-06';
const reason = 'Oprava';
const DEPARTURE = { type: 'departure', at: '2026-06-12T16:00:00+02:00' };
const DATES = { startDate: '2026-06-22', endDate: '2026-06-23', isHalfDay: false };

/** The other company's administrator has no employee. */
const SELF_SERVICE = { ...USERS, otherCompanyAdmin: 403 };

function buildBatch({ employee, job }, fields) {
  const record = { id: randomUUID(), employeeId: employee.id, jobId: job.id, ...DEPARTURE };
  return { body: { records: [{ ...record, ...fields }] } };
}

const selectRecord = ({ record: { id } }) => ({ params: { id } });
const selectRejectedRecord = ({ rejectedRecord: { id } }) => ({ params: { id } });
const selectAbsence = ({ absence: { id } }) => ({ params: { id } });
const selectRequest = ({ approvalRequest: { id } }) => ({ params: { id } });
const selectEmployeeMonth = ({ employee: { id } }) => ({ params: { id, month } });
const selectCentreMonth = ({ centre }) => ({ params: { id: month }, query: { centre: centre.id } });
const selectClosedMonth = ({ centre }) => ({
  params: { id: '2026-05' },
  body: { centreId: centre.id },
});

export const ATTENDANCE_ROWS = [
  ['GET /sync/bootstrap', 200, ANY_SESSION],
  [
    'GET /sync/changes',
    200,
    ANY_SESSION,
    ({ phone, rejectedRecord }) => ({
      query: {
        cursor: '0-0',
        deviceId: phone.id,
        pendingCount: '1',
        appVersion: '1.0',
        rejectedIds: rejectedRecord.id,
      },
    }),
  ],
  ['POST /sync/phones', 201, SELF_SERVICE, () => ({ body: { id: randomUUID(), name: 'Pixel' } })],
  [
    'POST /records',
    200,
    allowCallers(ADMIN_ONLY, 'terminal'),
    fixture => buildBatch(fixture, { source: 'chip', flags: ['missingPhoto'], ...POSITION }),
  ],
  [
    'POST /records',
    200,
    allowCallers(ADMIN_ONLY, 'employee'),
    fixture => buildBatch(fixture, { source: 'mobile', deviceId: fixture.phone.id }),
  ],
  ['POST /records', 200, EDITORS, fixture => buildBatch(fixture, { source: 'manual', reason })],
  [
    'PATCH /records/:id',
    200,
    EDITORS,
    fixture => ({ ...selectRecord(fixture), body: { ...DEPARTURE, version: 1, reason } }),
  ],
  ['GET /records/:id/edits', 200, READERS, selectRecord],
  [
    'POST /records/:id/photo',
    200,
    allowCallers(ADMIN_ONLY, 'terminal'),
    fixture => ({ ...selectRecord(fixture), file: { field: 'photo', content: JPEG } }),
  ],
  ['GET /records/:id/photo', 200, READERS, selectRecord],
  ['GET /photos/:id', 200, READERS, ({ photo }) => ({ params: { id: photo.photoRef } })],
  ['GET /rejected-records', 200, ANY_ADMIN],
  ['POST /rejected-records/:id/apply', 200, ADMIN_ONLY, selectRejectedRecord],
  ['POST /rejected-records/:id/dismiss', 200, ADMIN_ONLY, selectRejectedRecord],

  ['GET /absences', 200, ANY_USER, () => ({ query: { month } })],
  [
    'POST /absences',
    201,
    EDITORS,
    ({ employee, types }) => ({
      body: { employeeId: employee.id, interruptionTypeId: types.HOLIDAY.id, ...DATES, reason },
    }),
  ],
  ['GET /absences/:id', 200, READERS, selectAbsence],
  [
    'PATCH /absences/:id',
    200,
    EDITORS,
    fixture => ({ ...selectAbsence(fixture), body: { ...DATES, reason } }),
  ],
  [
    'DELETE /absences/:id',
    200,
    EDITORS,
    fixture => ({ ...selectAbsence(fixture), body: { reason } }),
  ],
  ['GET /absences/:id/edits', 200, READERS, selectAbsence],

  ['GET /months', 200, MANAGERS, ({ centre }) => ({ query: { month, centre: centre.id } })],
  ['GET /months', 200, ANY_MANAGER, () => ({ query: { month: '2026-05' } })],
  [
    'GET /employees/:id/months/:month',
    200,
    allowCallers(READERS, 'otherCentreSupervisor'),
    selectEmployeeMonth,
  ],
  [
    'GET /employees/:id/months/:month',
    200,
    allowCallers(READERS, 'otherCentreSupervisor'),
    ({ employee: { id } }) => ({ params: { id, month: '2026-05' } }),
  ],
  ['GET /employees/:id/months/:month/sheet', 200, READERS, selectEmployeeMonth],
  [
    'POST /employees/:id/day-fixes',
    200,
    EDITORS,
    ({ employee: { id } }) => ({
      params: { id },
      body: {
        date: '2026-06-12',
        flag: 'missingDeparture',
        steps: [{ kind: 'addRecord', ...DEPARTURE }],
        reason,
      },
    }),
  ],

  ['GET /presence', 200, ANY_MANAGER],
  ['GET /attention-items', 200, ANY_MANAGER, () => ({ query: { month } })],
  [
    'PATCH /attention-items',
    200,
    allowCallers(EDITORS, 'otherCompanyAdmin'),
    ({ employee }) => ({
      body: { month, itemKeys: [`${employee.id}/2026-06-02/emptyWorkday`], isReviewed: true },
    }),
  ],
  ['GET /employees/:id/balance', 200, READERS, ({ employee: { id } }) => ({ params: { id } })],
  [
    'POST /employees/:id/balance-adjustments',
    201,
    ADMIN_ONLY,
    ({ employee: { id } }) => ({ params: { id }, body: { month, minutes: 60, reason } }),
  ],

  ['GET /approval-requests', 200, ANY_USER, () => ({ query: { state: 'open' } })],
  ['GET /approval-requests/inbox', 200, ANY_MANAGER],
  [
    'POST /approval-requests/preview',
    200,
    SELF_SERVICE,
    () => ({ body: { kind: 'correction', ...DEPARTURE } }),
  ],
  [
    'POST /approval-requests',
    201,
    SELF_SERVICE,
    ({ types }) => ({
      body: { kind: 'absence', interruptionTypeId: types.HOLIDAY.id, ...DATES, reason },
    }),
  ],
  ['POST /approval-requests/:id/approve', 200, EDITORS, selectRequest],
  [
    'POST /approval-requests/:id/reject',
    200,
    EDITORS,
    fixture => ({ ...selectRequest(fixture), body: { note: reason } }),
  ],
  [
    'POST /approval-requests/:id/cancel',
    200,
    { ...ADMIN_ONLY, employee: 'allowed', admin: 403 },
    selectRequest,
  ],

  ['GET /months/:id/payroll', 200, ADMIN_ONLY, selectCentreMonth],
  [
    'POST /months/:id/close',
    200,
    ANY_ADMIN,
    () => ({ params: { id: month }, body: { centreId: null, acceptWarnings: true } }),
  ],
  ['POST /months/:id/reopen', 200, ADMIN_ONLY, selectClosedMonth],
  ['POST /months/:id/export', 202, ADMIN_ONLY, selectClosedMonth],
  ['GET /months/:id/export', 200, ADMIN_ONLY, selectCentreMonth],
  ['POST /months/:id/file-export', 200, ADMIN_ONLY, selectClosedMonth],
  [
    'GET /months/:id/report',
    200,
    ADMIN_ONLY,
    ({ centre }) => ({ params: { id: month }, query: { format: 'csv', centre: centre.id } }),
  ],
];
