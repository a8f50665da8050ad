import { SAMPLE_NAMES } from '@tapsheet/core/sample/sample-people';
import { buildRecord } from '@tapsheet/core/testing/entity-builders';
import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '../../../dev/dev-settings';
import { SAMPLE_PHOTO } from '../../../dev/fakes/sample-photo';

const NIGHT_WORKER_NAME = 'Radek Veselý';
const OTHER_CENTRE_NAME = 'Marie Anna Schwarzová-Doležalová';

/** Matches the card of a day of the month, in either language. */
const toDayPattern = day => new RegExp(`^\\S+ ${day}\\.? \\S+,`);

/** Adds a Saturday shift that ends after midnight, with a photo and a position. */
async function addOvernightShift({ database }) {
  const { user } = await database.auth.findCredentials(TEST_LOGINS.employee.email);
  const { records, photos } = database.getRepositories(user.companyId);
  const { employeeId } = user;
  const photoRef = randomUUID();
  const arrival = buildRecord({
    employeeId,
    at: '2026-06-13T17:45:00+02:00',
    source: 'mobile',
    lat: 48.9745,
    lon: 14.4743,
    accuracyM: 12,
    photoRef,
  });
  const content = SAMPLE_PHOTO.bytes;
  await photos.insert({ id: photoRef, employeeId, kind: 'check', content, takenAt: arrival.at });
  await records.insert([
    arrival,
    buildRecord({
      employeeId,
      type: 'departure',
      at: '2026-06-14T00:40:00+02:00',
      flags: ['missingPhoto'],
    }),
  ]);
}

export async function captureOverview(app) {
  const { t, signIn, pressControl, fillField, getText, updateDevice, captureScreen, captureSheet } =
    app;
  await signIn(TEST_LOGINS.supervisor);
  await getText(SAMPLE_NAMES.onHoliday).waitFor();
  await captureScreen('overview');
  await getText(SAMPLE_NAMES.employee).scrollIntoViewIfNeeded();
  await updateDevice({ isConnected: false });
  await captureScreen('overview-offline');
  await updateDevice({ isConnected: true });
  await pressControl(SAMPLE_NAMES.onHoliday);
  await getText(t('attendance.month.upcoming')).waitFor();
  await captureScreen('employee-month-absence');
  await pressControl(t('common.interruptionTypes.HOLIDAY.name'));
  await captureScreen('absence-form');
  await captureSheet(t('attendance.absence.delete'), 'absence-deletion');
  await pressControl(t('common.close'));
  await pressControl(t('common.previousMonth'));
  await pressControl(t('common.previousMonth'));
  await getText(t('attendance.month.closed')).waitFor();
  await captureScreen('employee-month-closed');
  await pressControl(t('common.back'));
  await pressControl(t('common.search'));
  await fillField(t('common.search'), 'xyz');
  await captureScreen('overview-no-result');
  await fillField(t('common.search'), 'mar');
  await getText(OTHER_CENTRE_NAME).waitFor();
  await captureScreen('overview-search');
  await pressControl(OTHER_CENTRE_NAME);
  await getText(t('attendance.month.otherCentreMessage')).waitFor();
  await captureScreen('employee-month-other-centre');
}

export async function captureEmployeeMonth(app) {
  const {
    t,
    api,
    signIn,
    pressControl,
    pickValue,
    getControl,
    getText,
    captureScreen,
    captureSheet,
  } = app;
  await addOvernightShift(api);
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.attendance'));
  await pressControl(SAMPLE_NAMES.employee);
  await getText(t('common.findings.missingDeparture')).waitFor();
  await captureScreen('employee-month');
  await captureSheet(t('attendance.totals.calculation'), 'employee-month-totals');
  await captureSheet(new RegExp(`^${t('attendance.day.fix')}, \\S+ 16`), 'day-fix');
  await captureSheet(t('attendance.day.fix'), 'day-fix-choices');
  await pressControl(toDayPattern(15));
  await getControl(t('attendance.history.title')).scrollIntoViewIfNeeded();
  await captureScreen('employee-month-day');
  await captureSheet(t('attendance.history.title'), 'edit-history');
  await pressControl(toDayPattern(13));
  await captureSheet(t('attendance.record.showPhoto'), 'record-photo');
  await captureSheet(t('attendance.record.showPosition'), 'record-position');
  await captureScreen('employee-month-flagged-day');
  await pressControl(new RegExp(`^${t('common.recordTypes.departure')} `));
  await pickValue(t('common.fields.time'), '17:00');
  await captureScreen('record-form');
  await pressControl(t('common.fields.type'));
  await captureScreen('record-form-types');
}

export async function captureReadOnlySupervisor(app) {
  const { t, api, signIn, pressControl, getText, captureScreen } = app;
  const { user } = await api.database.auth.findCredentials(TEST_LOGINS.supervisor.email);
  await api.database.getRepositories(user.companyId).users.update({ ...user, canEdit: false });
  await signIn(TEST_LOGINS.supervisor);
  await pressControl(SAMPLE_NAMES.missingDeparture);
  await getText(t('attendance.month.readOnly')).waitFor();
  await captureScreen('employee-month-read-only');
  await pressControl(t('common.back'));
  await pressControl(t('supervision.inbox.title'));
  await captureScreen('inbox-read-only');
}

export async function captureMyMonth(app) {
  const {
    t,
    signIn,
    pressControl,
    getControl,
    getText,
    updateDevice,
    captureScreen,
    captureSheet,
  } = app;
  await signIn(TEST_LOGINS.employee);
  await pressControl(t('clock.myMonth'));
  await getText(t('attendance.totals.wageSoFar')).waitFor();
  await captureScreen('my-month');
  await captureSheet(t('attendance.totals.calculation'), 'my-month-calculation');
  await pressControl(t('attendance.day.askToFix'));
  await pressControl(t('supervision.request.send'));
  await getText(t('attendance.day.requested')).waitFor();
  await pressControl(toDayPattern(16));
  await getControl(t('attendance.record.request')).scrollIntoViewIfNeeded();
  await captureScreen('my-month-requested');
  await pressControl(t('common.nextMonth'));
  await getText(t('attendance.month.notStarted')).waitFor();
  await captureScreen('my-month-future');
  await pressControl(t('common.previousMonth'));
  await pressControl(t('common.previousMonth'));
  await getControl(toDayPattern(11)).scrollIntoViewIfNeeded();
  await updateDevice({ isConnected: false });
  await captureScreen('my-month-offline');
}

export async function captureLinkedDay(app) {
  const { t, signIn, pressControl, getText, captureScreen, captureSheet } = app;
  await signIn(TEST_LOGINS.supervisor);
  await pressControl(t('supervision.attention.notice', { count: 4 }));
  await pressControl(SAMPLE_NAMES.employee);
  await pressControl(t('common.close'));
  await captureScreen('employee-month-linked-day');
  await captureSheet(new RegExp(`^${t('common.recordTypes.arrival')} `), 'record-form-job');
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));
  await pressControl(SAMPLE_NAMES.missingDeparture);
  await pressControl(t('attendance.day.fix'));
  await getText(t('attendance.fix.openRequest')).waitFor();
  await captureScreen('day-fix-requested');
  await pressControl(t('common.close'));
  await pressControl(t('common.back'));
  await pressControl(NIGHT_WORKER_NAME);
  await pressControl(toDayPattern(16));
  await captureScreen('employee-month-nights');
}
