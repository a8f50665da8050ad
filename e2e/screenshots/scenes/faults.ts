import { SAMPLE_NAMES } from '@tapsheet/core/sample/sample-people';
import { TEST_LOGINS } from '../../../dev/dev-settings';

// `loading` is last, because its requests stay pending after the screen is left.
const FAULT_STATES = [
  { state: 'error', fault: '500', isConnected: true },
  { state: 'no-connection', fault: '500', isConnected: false },
  { state: 'loading', fault: 'timeout', isConnected: true },
];

/** In each fault state, opens each screen by its control, captures it and goes back. */
async function captureFaultStates(app, labelByScreenName, backLabel = app.t('common.back')) {
  const { api, pressControl, updateDevice, captureScreen } = app;
  for (const { state, fault, isConnected } of FAULT_STATES) {
    api.faultSwitch.fault = fault;
    await updateDevice({ isConnected });
    for (const [screenName, label] of Object.entries(labelByScreenName)) {
      await pressControl(label);
      await captureScreen(`${screenName}-${state}`, { isLoading: state === 'loading' });
      await pressControl(backLabel);
    }
  }
}

/** Captures a screen that writes: offline, after a failed write, and during one. */
async function captureWriteStates(
  { t, api, getText, updateDevice, captureScreen },
  screenName,
  startWrite,
) {
  await updateDevice({ isConnected: false });
  await captureScreen(`${screenName}-offline`);
  await updateDevice({ isConnected: true });
  await getText(t('common.offlineWrite')).waitFor({ state: 'detached' });
  api.faultSwitch.fault = '500';
  await startWrite();
  await getText(t('errors.internalError')).waitFor();
  await captureScreen(`${screenName}-error`);
  api.faultSwitch.fault = 'timeout';
  await startWrite();
  await captureScreen(`${screenName}-submitting`);
}

async function restartWithEmptyCache({ api, page }, fault = '500') {
  api.faultSwitch.fault = fault;
  await page.reload();
}

export async function captureAdminFaults(app) {
  const { t, signIn, getText, captureScreen } = app;
  await signIn(TEST_LOGINS.admin);
  await restartWithEmptyCache(app, 'timeout');
  await getText(t('admin.home.people')).waitFor();
  await captureScreen('admin-home-loading');
  await restartWithEmptyCache(app);
  await getText(t('errors.internalError')).waitFor();
  await captureScreen('admin-home-error');
  await captureFaultStates(app, {
    inbox: t('supervision.inbox.title'),
    overview: t('admin.home.attendance'),
    payroll: t('admin.home.payroll'),
    employees: t('admin.home.employees'),
    chips: t('admin.home.chips'),
    accounts: t('admin.home.accounts'),
    'admin-centres': t('admin.home.centres'),
    'admin-types': t('admin.home.interruptionTypes'),
    'admin-jobs': t('admin.home.jobs'),
    'admin-devices': t('admin.home.devices'),
    'admin-calendar': t('admin.home.calendar'),
  });
}

export async function captureEmployeeFormFaults(app) {
  await app.signIn(TEST_LOGINS.admin);
  await app.pressControl(app.t('admin.home.employees'));
  await app.getText(SAMPLE_NAMES.missingDeparture).waitFor();
  await captureFaultStates(app, { 'employee-form': SAMPLE_NAMES.missingDeparture });
}

export async function captureArchiveFaults(app) {
  await app.signIn(TEST_LOGINS.admin);
  await restartWithEmptyCache(app);
  await app.pressControl(app.t('admin.home.employees'));
  await captureFaultStates(app, { 'employees-archive': app.t('people.employees.showArchive') });
}

export async function captureAccountFormFaults(app) {
  await app.signIn(TEST_LOGINS.admin);
  await app.pressControl(app.t('admin.home.accounts'));
  await app.pressControl(SAMPLE_NAMES.supervisor);
  await app
    .getControl(`${app.t('people.accounts.employee')}, ${SAMPLE_NAMES.supervisor}`)
    .waitFor();
  await captureWriteStates(app, 'account-form', () => app.pressControl(app.t('common.save')));
}

export async function captureChipEnrolmentFaults(app) {
  await app.signIn(TEST_LOGINS.admin);
  await app.pressControl(app.t('admin.home.chips'));
  await app.pressControl(app.t('people.chips.enrolAll'));
  await app.getText(app.t('people.enrolment.enabled.title')).waitFor();
  await captureWriteStates(app, 'chip-enrolment', () => app.tapChip('04C3D2'));
}

export async function captureUnconfirmedSave({
  t,
  page,
  signIn,
  pressControl,
  getText,
  captureScreen,
}) {
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.centres'));
  await pressControl('Sklad');
  await page.route(/\/(centres|company|health)/, route => route.abort());
  await pressControl(t('common.save'));
  await getText(t('common.unconfirmedWrite')).waitFor();
  await captureScreen('form-unconfirmed');
}

export async function captureMyRequestsFaults(app) {
  await app.signIn(TEST_LOGINS.employee);
  await app.getText(app.t('clock.more')).waitFor();
  await restartWithEmptyCache(app);
  await app.getText(app.t('clock.more')).waitFor();
  await captureFaultStates(app, { 'my-requests': app.t('supervision.myRequests.title') });
}

export async function captureMyMonthFaults(app) {
  const { t, signIn, pressControl, getText } = app;
  await signIn(TEST_LOGINS.employee);
  await pressControl(t('clock.myMonth'));
  await getText(t('attendance.totals.wageSoFar')).waitFor();
  await captureFaultStates(app, { 'my-month': t('common.nextMonth') }, t('common.previousMonth'));
}

export async function captureBalanceFaults(app) {
  const { t, signIn, pressControl, getText } = app;
  await signIn(TEST_LOGINS.employee);
  await pressControl(t('clock.myMonth'));
  await getText(t('attendance.totals.wageSoFar')).waitFor();
  await restartWithEmptyCache(app);
  await pressControl(t('clock.myMonth'));
  await captureFaultStates(app, { 'carried-balance': t('supervision.balance.title') });
}

export async function captureEmployeeMonthFaults(app) {
  await app.signIn(TEST_LOGINS.supervisor);
  await app.getText(SAMPLE_NAMES.onHoliday).waitFor();
  await captureFaultStates(app, { 'employee-month': SAMPLE_NAMES.onHoliday });
}

export async function captureAttentionFaults(app) {
  const { t, signIn, pressControl } = app;
  await signIn(TEST_LOGINS.supervisor);
  await pressControl(t('supervision.attention.notice', { count: 4 }));
  await captureFaultStates(
    app,
    { 'needs-attention': t('common.previousMonth') },
    t('common.nextMonth'),
  );
}

export async function capturePresenceFaults(app) {
  const { t, api, page, signIn, getText } = app;
  // The overview's summary card would otherwise cache the presence.
  await page.route('**/presence', route => route.fulfill({ status: 500 }));
  await signIn(TEST_LOGINS.supervisor);
  await getText(SAMPLE_NAMES.onHoliday).waitFor();
  api.faultSwitch.fault = '500';
  await page.unrouteAll();
  await captureFaultStates(app, { presence: t('supervision.presence.title') });
}

export async function captureFormStates(app) {
  const { t, api, page, signIn, pressControl, fillField, getText, updateDevice, captureScreen } =
    app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.centres'));
  await captureScreen('admin-centres');
  await pressControl(t('admin.centres.add'));
  await fillField(t('admin.fields.name'), 'Povrchové úpravy a prášková lakovna Týn nad Vltavou');
  await fillField(t('admin.fields.code'), 'LAK');
  await captureScreen('admin-centre-form');
  await pressControl(t('common.back'));
  await captureScreen('form-discard');
  await pressControl(t('common.discard.cancel'));
  await updateDevice({ isConnected: false });
  await captureScreen('form-offline');
  await updateDevice({ isConnected: true });
  api.faultSwitch.fault = '500';
  await pressControl(t('common.save'));
  await getText(t('errors.internalError')).waitFor();
  await captureScreen('form-error');
  api.faultSwitch.fault = 'none';
  await page.route(
    '**/centres',
    async route => {
      await captureScreen('form-submitting');
      await route.continue();
    },
    { times: 1 },
  );
  await pressControl(t('common.save'));
  await getText(t('common.saved')).waitFor();
  await captureScreen('form-saved', { hasToast: true, hasTimer: true });
}

export async function captureCrash({ t, page, signIn, pressControl, getText, captureScreen }) {
  await signIn(TEST_LOGINS.admin);
  await page.route('**/jobs', route => route.fulfill({ json: { items: [null] } }));
  await pressControl(t('admin.home.jobs'));
  await getText(t('terminal.crash.title')).waitFor();
  await captureScreen('crash');
}
