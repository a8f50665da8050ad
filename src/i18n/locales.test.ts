import { flattenObject, uniq } from 'es-toolkit';
import { cs } from './locales/cs';
import { en } from './locales/en';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listBaseKeys(locale) {
  return uniq(Object.keys(flattenObject(locale)).map(key => key.replace(PLURAL_SUFFIX, ''))).sort();
}

test('has the same keys in Czech and English', () => {
  expect(listBaseKeys(cs)).toEqual(listBaseKeys(en));
});

test.each([
  ['Czech', cs, ['one', 'few', 'other']],
  ['English', en, ['one', 'other']],
])('has every %s form of each plural key', (_, locale, forms) => {
  const keys = Object.keys(flattenObject(locale));

  const missingKeys = keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key => forms.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter(key => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});
