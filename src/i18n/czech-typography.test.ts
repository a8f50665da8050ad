import { createI18n } from './create-i18n';
import { applyCzechTypography } from './czech-typography';

test.each([
  ['Odchod v 14:05', 'Odchod ve 14:05'],
  ['Odchod v 15:05', 'Odchod v\u00A015:05'],
  ['Odesláno 3 z 6', 'Odesláno 3 ze 6'],
  ['Odesláno 3 z 25', 'Odesláno 3 z\u00A025'],
  ['na terminálu a v telefonech', 'na terminálu a\u00A0v\u00A0telefonech'],
  ['Od 1. 7. 2026', 'Od 1.\u00A07.\u00A02026'],
  [
    'Chybí 16. června. Fond je 8:00. Nahlaste to.',
    'Chybí 16.\u00A0června. Fond je 8:00. Nahlaste to.',
  ],
])('typesets "%s" as "%s"', (text, expected) => {
  expect(applyCzechTypography(text)).toBe(expected);
});

test.each([
  ['cs', 'files.share.formats.pdf.description', 'PDF k\u00A0tisku a\u00A0podpisu'],
  ['en', 'payroll.share', 'Share as a file'],
])('applies Czech typography only to Czech when the language is %s', (language, key, expected) => {
  const { t } = createI18n(language);

  expect(t(key)).toBe(expected);
});
