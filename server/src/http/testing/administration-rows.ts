import { randomUUID } from 'node:crypto';
import { JPEG } from '@tapsheet/core/testing/entity-builders';
import { TEST_PASSWORD } from '@tapsheet/core/testing/test-company';
import {
  ADMIN_ONLY,
  allowCallers,
  ANY_ADMIN,
  ANY_SESSION,
  ANY_USER,
  MANAGERS,
  PUBLIC,
} from './access-policies';

const ITEM = { code: 'NEW', name: 'Nová položka', active: true };
const TYPE_FIELDS = { paid: true, countsAsWork: false, flexiCode: 'NEMOC', moneyS3Type: 1 };
const DEVICE_FIELDS = { name: 'Vrátnice', photoOn: true, gpsOn: true, adminPinHash: 'hash' };
const EMPLOYEE_FIELDS = {
  personalNo: 'A1',
  name: 'Eva Malá',
  hourlyRate: 187.5,
  dailyFundHours: 7.5,
  workWeekdays: [1, 2],
  hasOvernightShifts: true,
  employedFrom: '2020-01-01',
  employedUntil: '2030-01-01',
};
const COMPANY_FIELDS = {
  name: 'Vltava',
  trackingStartDate: '2026-01-01',
  retentionDays: 30,
  automaticBreakFrom: '2026-06-01',
};
const IMPORT_CSV = 'Osobní číslo;Jméno;Středisko;Hodinová sazba\nA2;Eva Malá;Sklad;200\n';

function buildAccount({ centre }) {
  const email = `${randomUUID()}@example.com`;
  return { email, password: TEST_PASSWORD, role: 'supervisor', centreIds: [centre.id] };
}

export const ADMINISTRATION_ROWS = [
  ['GET /health', 200, PUBLIC],
  ['GET /openapi.json', 200, PUBLIC],
  [
    'POST /auth/login',
    200,
    PUBLIC,
    ({ admin }) => ({ body: { email: admin.email, password: TEST_PASSWORD } }),
  ],
  ['POST /auth/refresh', 200, PUBLIC, ({ tokens }) => ({ body: tokens })],
  ['GET /auth/profile', 200, ANY_USER],
  [
    'POST /auth/password',
    200,
    ANY_USER,
    () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: `${TEST_PASSWORD}-2` } }),
  ],
  ['POST /auth/logout', 204, ANY_SESSION],

  ['GET /company', 200, ANY_USER],
  ['PATCH /company', 200, ANY_ADMIN, () => ({ body: COMPANY_FIELDS })],
  ['GET /company/overview', 200, ANY_ADMIN],
  ['GET /calendar', 200, ANY_USER],
  [
    'PUT /calendar/:date',
    200,
    ANY_ADMIN,
    () => ({ params: { date: '2026-12-31' }, body: { isHoliday: true, name: 'Silvestr' } }),
  ],

  ['GET /centres', 200, ANY_USER],
  ['POST /centres', 201, ANY_ADMIN, () => ({ body: ITEM })],
  ['PATCH /centres/:id', 200, ADMIN_ONLY, ({ centre: { id } }) => ({ params: { id }, body: ITEM })],
  ['DELETE /centres/:id', 200, ADMIN_ONLY, ({ centre: { id } }) => ({ params: { id } })],
  ['GET /jobs', 200, ANY_USER],
  ['POST /jobs', 201, ADMIN_ONLY, ({ centre }) => ({ body: { ...ITEM, centreId: centre.id } })],
  ['PATCH /jobs/:id', 200, ADMIN_ONLY, ({ job: { id } }) => ({ params: { id }, body: ITEM })],
  ['DELETE /jobs/:id', 200, ADMIN_ONLY, ({ job: { id } }) => ({ params: { id } })],
  ['GET /interruption-types', 200, ANY_USER],
  ['POST /interruption-types', 201, ANY_ADMIN, () => ({ body: { ...ITEM, ...TYPE_FIELDS } })],
  [
    'PATCH /interruption-types/:id',
    200,
    ADMIN_ONLY,
    ({ types }) => ({ params: { id: types.DOCTOR.id }, body: { ...ITEM, ...TYPE_FIELDS } }),
  ],
  [
    'DELETE /interruption-types/:id',
    200,
    ADMIN_ONLY,
    ({ types }) => ({ params: { id: types.DOCTOR.id } }),
  ],

  ['GET /devices', 200, ANY_ADMIN],
  [
    'POST /devices',
    201,
    ADMIN_ONLY,
    ({ centre }) => ({ body: { ...DEVICE_FIELDS, mode: 'terminal', centreIds: [centre.id] } }),
  ],
  [
    'PATCH /devices/:id',
    200,
    ADMIN_ONLY,
    ({ device: { id } }) => ({ params: { id }, body: DEVICE_FIELDS }),
  ],
  ['DELETE /devices/:id', 200, ADMIN_ONLY, ({ device: { id } }) => ({ params: { id } })],

  ['GET /employees', 200, ANY_USER],
  [
    'POST /employees',
    201,
    ADMIN_ONLY,
    fixture => ({
      body: { ...EMPLOYEE_FIELDS, centreId: fixture.centre.id, account: buildAccount(fixture) },
    }),
  ],
  [
    'POST /employees/import',
    200,
    ANY_ADMIN,
    () => ({ query: { dryRun: 'false' }, file: { field: 'file', content: IMPORT_CSV } }),
  ],
  [
    'GET /employees/:id',
    200,
    allowCallers(MANAGERS, 'employee'),
    ({ employee: { id } }) => ({ params: { id } }),
  ],
  [
    'PATCH /employees/:id',
    200,
    ADMIN_ONLY,
    ({ employee: { id } }) => ({
      params: { id },
      body: { ...EMPLOYEE_FIELDS, validFrom: '2026-06-10' },
    }),
  ],
  [
    'DELETE /employees/:id',
    200,
    ADMIN_ONLY,
    ({ employee: { id } }) => ({ params: { id }, query: { employedUntil: '2026-06-12' } }),
  ],
  [
    'GET /employees/:id/archive-proposal',
    200,
    ADMIN_ONLY,
    ({ employee: { id } }) => ({ params: { id } }),
  ],
  [
    'POST /employees/:id/photo',
    200,
    ADMIN_ONLY,
    ({ employee: { id } }) => ({ params: { id }, file: { field: 'photo', content: JPEG } }),
  ],
  ['DELETE /employees/:id/photo', 200, ADMIN_ONLY, ({ employee: { id } }) => ({ params: { id } })],

  ['GET /chips', 200, ANY_ADMIN],
  [
    'POST /chips',
    201,
    ADMIN_ONLY,
    ({ chip }) => ({ body: { uid: '04FFEE', employeeId: chip.employeeId, replacedUid: chip.uid } }),
  ],
  ['DELETE /chips/:uid', 200, ADMIN_ONLY, ({ chip: { uid } }) => ({ params: { uid } })],

  ['GET /users', 200, ANY_ADMIN],
  ['POST /users', 201, ADMIN_ONLY, fixture => ({ body: buildAccount(fixture) })],
  [
    'PATCH /users/:id',
    200,
    ADMIN_ONLY,
    fixture => ({ params: { id: fixture.employeeUser.id }, body: buildAccount(fixture) }),
  ],
  ['DELETE /users/:id', 200, ADMIN_ONLY, ({ employeeUser: { id } }) => ({ params: { id } })],
];
