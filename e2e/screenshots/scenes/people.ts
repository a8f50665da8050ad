import { SAMPLE_NAMES } from '@tapsheet/core/sample/sample-people';
import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function captureFirstEmployee(app) {
  const { t, signIn, pressControl, fillField, getControl, getText, captureScreen } = app;
  await signIn(TEST_LOGINS.emptyCompany);
  await pressControl(t('admin.home.chips'));
  await getText(t('people.chips.empty.all.title')).waitFor();
  await captureScreen('chips-empty');
  await pressControl(t('people.employees.add'));
  await getText(t('people.employees.emptyTitle')).waitFor();
  await captureScreen('employees-empty');
  await pressControl(t('people.employees.add'));
  await captureScreen('employee-no-centre');
  await pressControl(t('people.employees.addCentre'));
  await fillField(t('admin.fields.name'), 'Výroba');
  await fillField(t('admin.fields.code'), 'VYR');
  await pressControl(t('common.save'));
  await fillField(t('people.terms.hourlyRate'), '187,555');
  await pressControl(t('common.save'));
  await captureScreen('employee-new-errors');
  await pressControl(t('people.accounts.role'));
  await captureScreen('employee-role-sheet');
  await pressControl(t('common.roles.supervisor'));
  await pressControl(t('people.accounts.generatePassword'));
  await getControl(t('people.accounts.password')).scrollIntoViewIfNeeded();
  await captureScreen('employee-new-account');
}

export async function captureEmployees(app) {
  const {
    t,
    signIn,
    pressControl,
    fillField,
    pickValue,
    getControl,
    getText,
    captureScreen,
    captureSheet,
  } = app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.employees'));
  await getText(SAMPLE_NAMES.onHoliday).waitFor();
  await captureScreen('employees');
  await pressControl(t('people.employees.showArchive'));
  await captureScreen('employees-archive-empty');
  await pressControl(t('common.back'));
  await fillField(t('common.search'), 'xyz');
  await captureScreen('employees-no-result');
  await fillField(t('common.search'), 'mar');
  await captureScreen('employees-search');
  await pressControl(SAMPLE_NAMES.missingDeparture);
  await pressControl(t('people.employee.addPhoto'));
  await getControl(t('people.employee.changePhoto')).waitFor();
  await captureScreen('employee-form');
  await captureSheet(t('people.employee.removePhoto'), 'employee-photo-removal');
  await fillField(t('people.terms.hourlyRate'), '262,5');
  await pickValue(t('people.terms.validFrom'), '2026-07-01');
  await getText(t('people.terms.workWeekdays')).scrollIntoViewIfNeeded();
  await captureScreen('employee-terms');
  await pressControl(t('common.save'));
  await pressControl(SAMPLE_NAMES.missingDeparture);
  await getControl(t('people.archive.action')).scrollIntoViewIfNeeded();
  await captureScreen('employee-history');
  await pressControl(t('people.archive.action'));
  await captureScreen('employee-archive-sheet');
  await pressControl(t('people.archive.action'));
  await captureSheet(t('people.archive.restore'), 'employee-restore-sheet');
  await pressControl(t('common.back'));
  await pressControl(t('people.employees.showArchive'));
  await captureScreen('employees-archive');
}

export async function captureChips(app) {
  const {
    t,
    signIn,
    pressControl,
    fillField,
    getControl,
    getText,
    tapChip,
    captureScreen,
    captureSheet,
  } = app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.chips'));
  await getText(SAMPLE_NAMES.missingDeparture).waitFor();
  await captureScreen('chips');
  await fillField(t('common.search'), 'xyz');
  await captureScreen('chips-no-result');
  await pressControl(t('common.clear'));
  await pressControl(SAMPLE_NAMES.missingDeparture);
  await captureScreen('chip-sheet');
  await captureSheet(t('people.chips.deactivate'), 'chip-deactivation');
  await pressControl(SAMPLE_NAMES.missingDeparture);
  await pressControl(t('people.chips.replace'));
  await captureScreen('chip-replace');
  await tapChip('04C3D2E1F05A80');
  await getControl(t('common.done')).waitFor();
  await captureScreen('chip-saved');
  await pressControl(t('common.done'));
  await pressControl(t('people.chips.filters.inactive'));
  await pressControl(new RegExp(SAMPLE_NAMES.missingDeparture));
  await captureScreen('chip-reissue-sheet');
}

export async function captureChipSequence(app) {
  const { t, signIn, pressControl, getText, tapChip, updateDevice, captureScreen } = app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.chips'));
  await pressControl(t('people.chips.enrolAll'));
  await getText(t('people.enrolment.enabled.title')).waitFor();
  await tapChip('04C3D2E1F05A80');
  await captureScreen('chip-sequence');
  await tapChip('04A1B2');
  await captureScreen('chip-in-use');
  await tapChip('08A1B2C3');
  await captureScreen('chip-random');
  await updateDevice({ nfcStatus: 'disabled' });
  await captureScreen('chip-nfc-off');
  await updateDevice({ nfcStatus: 'unsupported' });
  await pressControl(t('people.enrolment.typeUid'));
  await captureScreen('chip-uid-sheet');
}

export async function captureAccounts(app) {
  const { t, signIn, pressControl, getText, captureScreen, captureSheet } = app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.accounts'));
  await getText(SAMPLE_NAMES.supervisor).waitFor();
  await captureScreen('accounts');
  await pressControl(t('people.accounts.add'));
  await captureScreen('account-new');
  await pressControl(t('common.back'));
  await pressControl(SAMPLE_NAMES.supervisor);
  await captureScreen('account-form');
  await captureSheet(t('people.accounts.remove'), 'account-removal');
  await captureSheet(t('people.accounts.employee'), 'account-employee-sheet');
  await captureSheet(t('people.accounts.centres'), 'account-centres-sheet');
  await pressControl(t('people.accounts.resetPassword'));
  await pressControl(t('people.accounts.generatePassword'));
  await captureScreen('account-reset-sheet');
}
