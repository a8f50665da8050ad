import { TEST_LOGINS } from '../../../dev/dev-settings';

const LONG_PRESS = { delay: 1700 };
const CLOCK_LABEL = /^\d\d:\d\d, /;
const CHIPS = { atWork: '04A1B2', notAtWork: '04A1BB', longName: '04A1C5', unknown: '04FFFF' };
const EXTRA_TYPE_NAMES = [
  'Školení',
  'Darování krve',
  'Doprovod člena rodiny k lékaři',
  'Neplacené volno',
  'Ošetřování',
  'Pochůzka',
  'Soukromě',
  'Svatba',
  'Úřad',
];

async function fillSetupForm({ t, signIn, pressControl, fillField }, switchNames = []) {
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.setUpDevice'));
  await fillField(t('admin.deviceFields.name'), 'Hlavní brána');
  await fillField(t('admin.deviceFields.pin'), '1234');
  for (const switchName of switchNames) {
    await pressControl(t(`admin.deviceFields.${switchName}`));
  }
}

async function startTerminal(app, switchNames = []) {
  await fillSetupForm(app, switchNames);
  await app.pressControl(app.t('terminal.setup.modes.terminal.submit'));
  await app.getText(app.t('terminal.tapChip')).waitFor();
}

async function enterPin({ t, pressControl }, pin) {
  for (const digit of pin) {
    await pressControl(digit);
  }
  await pressControl(t('terminal.pin.submit'));
}

async function getSampleRepositories({ database }) {
  const companies = await database.listCompanies();
  return database.getRepositories(companies.find(({ name }) => name === 'Strojírny Vltava').id);
}

export async function captureDeviceSetup(app) {
  const { t, pressControl, getText, updateDevice, captureScreen } = app;
  await updateDevice({
    adminLevel: 'none',
    adminLevelAfterRequest: 'none',
    cameraPermission: 'denied',
  });
  await fillSetupForm(app, ['photoOn']);
  await getText(t('terminal.setup.exitHint')).scrollIntoViewIfNeeded();
  await captureScreen('device-setup-steps');
  await pressControl(t('terminal.setup.modes.terminal.label'));
  await captureScreen('device-setup');
  await pressControl(t('terminal.setup.modes.terminal.submit'));
  await captureScreen('device-setup-refused');
  await pressControl(t('terminal.setup.acknowledge'));
  await updateDevice({ nfcStatus: 'unsupported' });
  await captureScreen('device-setup-no-nfc');
}

export async function capturePunch(app) {
  const { t, pressControl, tapChip, updateDevice, captureScreen } = app;
  await startTerminal(app);
  await tapChip(CHIPS.atWork);
  await captureScreen('terminal-punch');
  await updateDevice({ isConnected: false });
  await pressControl(t('common.interruptionTypes.BREAK.name'));
  await captureScreen('terminal-saved', { hasTimer: true });
  await tapChip(CHIPS.atWork);
  await captureScreen('terminal-already-saved', { hasTimer: true });
  await tapChip(CHIPS.atWork);
  await pressControl(t('terminal.punch.otherAction'));
  await captureScreen('terminal-interrupted');
  await pressControl(t('terminal.punch.otherAction'));
  await captureScreen('terminal-other-action');
  await updateDevice({ isStorageFull: true });
  await pressControl(t('common.recordTypes.departure'));
  await captureScreen('terminal-storage-failure');
  await updateDevice({ isStorageFull: false });
  await tapChip(CHIPS.unknown);
  await captureScreen('terminal-unknown-chip', { hasTimer: true });
  await app.getText(t('terminal.tapChip')).waitFor();
  await captureScreen('terminal-idle');
  await updateDevice({ nfcStatus: 'disabled' });
  await captureScreen('terminal-nfc-off');
}

export async function captureJobAndPhoto(app) {
  const { t, api, pressControl, fillField, tapChip, captureScreen } = app;
  const { interruptionTypes } = await getSampleRepositories(api);
  const [template] = await interruptionTypes.list();
  await interruptionTypes.save(
    EXTRA_TYPE_NAMES.map((name, index) => ({
      ...template,
      id: api.host.createId(),
      code: `X${index}`,
      name,
      paid: index < 3,
    })),
  );
  await startTerminal(app, ['photoOn', 'jobRequired']);
  await tapChip(CHIPS.longName);
  await captureScreen('terminal-many-types');
  await tapChip(CHIPS.notAtWork);
  await pressControl(t('common.recordTypes.arrival'));
  await captureScreen('terminal-job');
  await fillField(t('common.search'), 'xyz');
  await captureScreen('terminal-job-no-result');
}

export async function captureAdminMenu(app) {
  const { t, api, pressControl, captureScreen, captureSheet } = app;
  await startTerminal(app);
  await pressControl(CLOCK_LABEL, LONG_PRESS);
  await enterPin(app, '9999');
  await pressControl('1');
  await captureScreen('terminal-pin');
  await enterPin(app, '234');
  await captureScreen('terminal-menu');
  await captureSheet(t('terminal.menu.leave.label'), 'terminal-leave');
  await captureSheet(t('terminal.menu.queue'), 'terminal-queue');
  await pressControl(t('terminal.menu.release.label'));
  await captureScreen('terminal-release');
  const { devices } = await getSampleRepositories(api);
  await devices.save((await devices.list()).map(device => ({ ...device, revoked: true })));
  await app.getText(t('terminal.lock.stillLocked')).waitFor();
  await captureScreen('terminal-revoked');
}

export async function captureDemoTerminal({ t, pressControl, getControl, captureScreen }) {
  await pressControl(t('auth.tryDemo'));
  await pressControl(t('demo.bannerLabel'));
  await pressControl(t('common.roles.terminal'));
  await getControl('Pavel Kučera').waitFor();
  await captureScreen('terminal-demo');
  await pressControl('Pavel Kučera');
  await captureScreen('terminal-demo-arrival');
}

export async function captureFirstLoad(app) {
  const { t, page, pressControl, getText, captureScreen } = app;
  await fillSetupForm(app);
  await page.route('**/sync/bootstrap*', route => route.abort());
  await pressControl(t('terminal.setup.modes.terminal.submit'));
  await getText(t('terminal.firstLoad.failedTitle')).waitFor();
  await captureScreen('terminal-first-load');
  await app.tapChip(CHIPS.atWork);
  await captureScreen('terminal-not-loaded', { hasTimer: true });
}

export async function captureMissingDeparture(app) {
  const { chips, records } = await getSampleRepositories(app.api);
  const [chip] = await chips.list({ uids: [CHIPS.notAtWork] });
  const lastDeparture = (await records.list({ employeeIds: [chip.employeeId] })).at(-1);
  await records.update({ ...lastDeparture, deleted: true, version: 2 });
  await startTerminal(app);
  await app.tapChip(CHIPS.notAtWork);
  await app.captureScreen('terminal-missing-departure');
}
