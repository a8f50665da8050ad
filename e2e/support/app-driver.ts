import { escapeRegExp } from 'es-toolkit';
import { TEST_LOGIN_PASSWORD } from '../../dev/dev-settings';
import { createI18n } from '../../src/i18n/create-i18n';

/** Opens the app in `page` and returns the actions of a user. `t` translates to `language`. */
export async function openApp(page, apiUrl, language = 'en') {
  const { t } = createI18n(language);
  // Without Metro's sockets, an edit to the source cannot reload the page in mid-test.
  await page.routeWebSocket(/.*/, () => undefined);
  await page.goto(`${process.env.PREVIEW_URL}/app.html?api=${apiUrl}`, { timeout: 120_000 });

  /** Finds the topmost control whose label is `label`, or starts with `label` and a comma. */
  function getControl(label) {
    const pattern = typeof label === 'string' ? new RegExp(`^${escapeRegExp(label)}(,|$)`) : label;
    return page.getByLabel(pattern).filter({ visible: true }).last();
  }

  const pressControl = (label, options = {}) => getControl(label).click(options);
  const fillField = (label, text) => getControl(label).fill(text);

  return {
    page,
    t,
    getControl,
    pressControl,
    fillField,
    getText: text => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    tapChip: uid => page.evaluate(value => window.fakeDevice.tapChip(value), uid),
    updateDevice: changes => page.evaluate(value => window.fakeDevice.updateState(value), changes),
    /** Opens a date or time field and answers its dialog. */
    pickValue: async (label, value) => {
      await pressControl(label);
      await page.locator('dialog input').fill(value);
      await page.locator('dialog button[value=ok]').click();
    },
    signIn: async ({ email }, password = TEST_LOGIN_PASSWORD) => {
      await pressControl(t('auth.signIn'));
      await fillField(t('auth.email'), email);
      await fillField(t('auth.password'), password);
      await pressControl(t('auth.signIn'));
      await page.getByText(t('auth.loginTitle')).waitFor({ state: 'detached' });
    },
  };
}
