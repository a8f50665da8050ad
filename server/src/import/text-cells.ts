import { chipUidSchema, isRandomChipUid } from '@tapsheet/core/model/chip';
import { codeSchema, nameSchema } from '@tapsheet/core/model/primitives';
import { foldText } from '@tapsheet/core/text';
import { z } from 'zod';
import { validateValue, type Cell, type CellResult } from './table';

/** Excel saves a long number as 1,23457E+11, which has lost digits. */
const SCIENTIFIC_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
const MAX_EXACT_DIGITS = 15;
/** "Nováková Jana" or "Nováková Svobodová, Jana". In other forms the surname has no clear end. */
const SURNAME_FIRST_PATTERNS = [/^([^ ,.]+) ([^ ,.]+)$/, /^([^,.]+), ?([^,.]+)$/];

const booleanSchema = z.stringbool({
  truthy: ['ano', 'a', 'pravda', 'yes', 'y', 'true', '1', 'x'],
  falsy: ['ne', 'n', 'nepravda', 'no', 'false', '0'],
});

function hasLostDigits({ text, isNumber }: Cell): boolean {
  return SCIENTIFIC_PATTERN.test(text) || (isNumber && text.length > MAX_EXACT_DIGITS);
}

export function parseName({ text }: Pick<Cell, 'text'>): CellResult<string> {
  return validateValue(nameSchema, text, 'invalidText');
}

export function parseSurnameFirstName({ text }: Cell): CellResult<string> {
  const pattern = SURNAME_FIRST_PATTERNS.find(candidate => candidate.test(text));
  return parseName({ text: pattern ? text.replace(pattern, '$2 $1') : text });
}

export function parseCode(cell: Cell): CellResult<string> {
  return hasLostDigits(cell)
    ? { errorCode: 'damagedIdentifier' }
    : validateValue(codeSchema, cell.text, 'invalidText');
}

export function parseChipUid(cell: Cell): CellResult<string> {
  // A UID has two digits a byte, so a number with an odd count has lost a leading zero.
  if (hasLostDigits(cell) || (cell.isNumber && cell.text.length % 2 === 1)) {
    return { errorCode: 'damagedIdentifier' };
  }
  const result = validateValue(chipUidSchema, cell.text, 'invalidChip');
  return 'value' in result && isRandomChipUid(result.value)
    ? { errorCode: 'randomChipUid' }
    : result;
}

export function parseBoolean({ text }: Cell): CellResult<boolean> {
  return validateValue(booleanSchema, foldText(text), 'invalidBoolean');
}
