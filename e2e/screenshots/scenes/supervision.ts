import { TEST_LOGINS } from '../../../dev/dev-settings';

export async function capturePresence(app) {
  const { t, signIn, pressControl, fillField, getControl, updateDevice, captureScreen } = app;
  await signIn(TEST_LOGINS.supervisor);
  await pressControl(t('supervision.presence.title'));
  await getControl(t('supervision.presence.statuses.absent')).waitFor();
  await captureScreen('presence');
  await pressControl('Kancelář');
  await captureScreen('presence-other-centre');
  await pressControl(t('supervision.presence.statuses.absent'));
  await captureScreen('presence-no-match');
  await pressControl(t('supervision.presence.clearFilters'));
  await fillField(t('common.search'), 'ova');
  await updateDevice({ isConnected: false });
  await captureScreen('presence-search-offline');
  await fillField(t('common.search'), 'xyz');
  await captureScreen('presence-no-result');
}

export async function captureInbox({ t, signIn, pressControl, getText, captureScreen }) {
  await signIn(TEST_LOGINS.supervisor);
  await pressControl(t('supervision.inbox.title'));
  await getText(t('supervision.inbox.alsoAway')).waitFor();
  await captureScreen('inbox');
  await pressControl(t('supervision.inbox.reject'));
  await captureScreen('inbox-rejection');
  await pressControl(t('supervision.inbox.reject'));
  await getText(t('supervision.inbox.alsoAway')).waitFor({ state: 'detached' });
  await pressControl(t('supervision.inbox.approve'));
  await getText(t('supervision.inbox.emptyTitle')).waitFor();
  await captureScreen('inbox-empty');
}

export async function captureRequests(app) {
  const { t, signIn, pressControl, pickValue, getText, captureScreen } = app;
  await signIn(TEST_LOGINS.employee);
  await pressControl(t('supervision.myRequests.title'));
  await getText(t('supervision.myRequests.emptyTitle')).waitFor();
  await captureScreen('my-requests-empty');
  await pressControl(t('supervision.myRequests.new'));
  await captureScreen('request-kind');
  await pressControl(t('supervision.myRequests.absence'));
  await pressControl(t('common.fields.type'));
  await pressControl(t('common.interruptionTypes.HOLIDAY.name'));
  await pickValue(t('common.fields.startDate'), '2026-12-21');
  await pickValue(t('common.fields.endDate'), '2026-12-31');
  await getText(t('supervision.effect.dayCount')).waitFor();
  await captureScreen('request-absence');
  await pressControl(t('supervision.request.send'));
  await pressControl(t('supervision.myRequests.cancel'));
  await captureScreen('request-cancellation');
  await pressControl(t('supervision.myRequests.cancel'));
  await pressControl(t('supervision.myRequests.new'));
  await pressControl(t('supervision.myRequests.correction'));
  await pickValue(t('common.fields.date'), '2026-06-16');
  await pickValue(t('common.fields.time'), '15:45');
  await captureScreen('request-correction');
  await pressControl(t('supervision.request.send'));
  await getText(t('supervision.request.states.open')).waitFor();
  await captureScreen('my-requests');
}

async function addSuspiciousRecord({ database }) {
  const { user } = await database.auth.findCredentials(TEST_LOGINS.employee.email);
  const { records } = database.getRepositories(user.companyId);
  const record = (await records.list({ employeeIds: [user.employeeId] })).at(-16);
  await records.update({
    ...record,
    source: 'mobile',
    flags: ['mockedPosition', 'missingPhoto'],
    receivedAt: '2026-06-16T16:40:00.000Z',
  });
}

export async function captureAttention(app) {
  const { t, api, signIn, pressControl, getControl, getText, captureScreen } = app;
  const noticeEnding = t('supervision.attention.notice', { count: 1 }).split(' ').at(-1);
  await addSuspiciousRecord(api);
  await signIn(TEST_LOGINS.supervisor);
  await pressControl(new RegExp(`${noticeEnding}$`));
  await getControl(t('supervision.attention.review')).waitFor();
  await captureScreen('needs-attention');
  await pressControl(t('supervision.attention.reviewAll'));
  await captureScreen('needs-attention-review-all');
  await pressControl(t('supervision.attention.review'));
  await pressControl(new RegExp(`^${t('supervision.attention.reviewed')}`));
  await captureScreen('needs-attention-reviewed');
  await pressControl('Sklad');
  await getText(t('supervision.attention.emptyTitle')).waitFor();
  await captureScreen('needs-attention-empty');
}

export async function captureBalance(app) {
  const { t, signIn, pressControl, fillField, getText, updateDevice, captureScreen } = app;
  await signIn(TEST_LOGINS.admin);
  await pressControl(t('admin.home.attendance'));
  await pressControl('Tomáš Dvořák');
  await pressControl(t('supervision.balance.title'));
  await pressControl(t('supervision.balance.adjust'));
  await fillField(t('supervision.balance.hours'), '12');
  await fillField(t('common.reason'), 'Počáteční stav');
  await captureScreen('balance-adjustment');
  await pressControl(t('common.save'));
  await getText(t('supervision.balance.notClosed')).waitFor();
  await captureScreen('carried-balance');
  await updateDevice({ isConnected: false });
  await captureScreen('carried-balance-offline');
}
