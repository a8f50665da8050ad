/** "v" becomes "ve" before an hour that is read from "dv", "tř" or "čt". */
const VE_PATTERN = /(^|\s)v (?=(0[234]|1[234]|2[0-3]):\d\d)/g;
/** "z" becomes "ze" before a count that is read from "dvou", "tř", "čt", "š" or "s". */
const ZE_PATTERN = /(^|\s)z (?=(2|1[3467]|[3467]\d?|[1-467]\d\d)(\s|$))/g;
const SINGLE_LETTER_WORDS_PATTERN = /(^|\s)((?:[aikosuvz] )+)/gi;
const DATE_SPACE_PATTERN = /(\d\.) (?=[\da-zčřú])/g;

/** Vocalises prepositions before numbers, and prevents a line break after a letter or in a date. */
export function applyCzechTypography(text: string): string {
  return text
    .replace(VE_PATTERN, '$1ve ')
    .replace(ZE_PATTERN, '$1ze ')
    .replace(
      SINGLE_LETTER_WORDS_PATTERN,
      (_, prefix: string, words: string) => prefix + words.replaceAll(' ', '\u00A0'),
    )
    .replace(DATE_SPACE_PATTERN, '$1\u00A0');
}
