export const DEFAULT_API_PORT = 3000;
export const DEFAULT_METRO_PORT = 8081;

export const TEST_LOGIN_PASSWORD = 'tapsheet-dev';

export const TEST_LOGINS = {
  admin: { email: 'admin@tapsheet.test', description: 'Administrator' },
  supervisor: { email: 'supervisor@tapsheet.test', description: 'Supervisor' },
  employee: { email: 'employee@tapsheet.test', description: 'Employee' },
  emptyCompany: { email: 'new@tapsheet.test', description: 'Administrator of an empty company' },
};

export const TEST_CHIPS = [
  { uid: '04A1B2', description: 'Jana Nováková' },
  { uid: '04A1B3', description: 'Petr Svoboda' },
  { uid: '04FFFF', description: 'not enrolled' },
];

export const FAULTS = ['none', 'timeout', '401', '422', '500', 'refuseExport'] as const;
export type Fault = (typeof FAULTS)[number];
