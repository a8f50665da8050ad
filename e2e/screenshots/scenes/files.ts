import { TEST_LOGINS } from '../../../dev/dev-settings';

const HEADER = 'Osobní číslo;Jméno;Středisko;Hodinová sazba;Datum nástupu;Čip;Telefon';

async function openImport({ t, pressControl }) {
  await pressControl(t('admin.home.employees'));
  await pressControl(t('people.employees.import'));
}

async function chooseFile({ page, t, pressControl }, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('files.import.chooseFile'));
  const buffer = Buffer.from(lines.join('\n'));
  await (
    await fileChooser
  ).setFiles({ name: 'Zaměstnanci 2026.csv', mimeType: 'text/csv', buffer });
}

export async function captureImport(app) {
  const { t, signIn, pressControl, getText, captureScreen } = app;
  await signIn(TEST_LOGINS.admin);
  await openImport(app);
  await captureScreen('import-guide');

  await chooseFile(app, ['Jana;Nováková']);
  await getText(t('errors.missingHeader')).waitFor();
  await captureScreen('import-unreadable');

  await chooseFile(app, [
    HEADER,
    '00201;Ing. Ľubica Křížová-Žďárská z Přemyšlení;Lakovna;1.050;01/03/2026;;',
    '00202;Šimon Žďárský;Sklad;187,50;15. 6. 2026;04A1B2;',
    '00203;Eva Malá;Sklad;190;;;',
  ]);
  await getText(t('files.import.refusedRows', { count: 2 })).waitFor();
  await captureScreen('import-refused');

  await chooseFile(app, [
    HEADER,
    '00201;Ľubica Křížová;Lakovna;1 050;1. 3. 2026;04C1D2E3;',
    '00101;Jana Nováková;;265;;;',
    '00102;;;;;;',
  ]);
  await getText(t('files.import.termChanges')).waitFor();
  await captureScreen('import-preview');

  await pressControl(t('files.import.confirm', { count: 2 }));
  await getText(t('files.import.doneTitle')).waitFor();
  await captureScreen('import-done');
}

export async function captureDemoImport(app) {
  const { t, pressControl, getText, captureScreen } = app;
  await pressControl(t('auth.tryDemo'));
  await pressControl(t('demo.bannerLabel'));
  await pressControl(t('common.roles.admin'));
  await openImport(app);
  await getText(t('files.import.demo')).waitFor();
  await captureScreen('import-demo');
}

export async function captureShareSheet(app) {
  const { page, t, signIn, pressControl, updateDevice, captureScreen } = app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.payroll'));
  await pressControl(t('common.previousMonth'));
  await pressControl(t('payroll.share'));
  await captureScreen('share-formats');

  await updateDevice({ isConnected: false });
  await captureScreen('share-offline');

  await updateDevice({ isConnected: true });
  await page.route('**/report?*', () => undefined);
  await pressControl(t('files.share.formats.pdf.title'));
  await captureScreen('share-downloading');
}
