import { INTERRUPTION_TYPES, TIMEZONE } from '../testing/timesheet-builders';
import {
  getNextActions,
  getOtherActions,
  sortInterruptionTypes,
  startsWork,
  type PunchAction,
} from './next-actions';
import { getPunchState, type PunchState } from './punch-state';

const OUT_STATE = getPunchState({
  records: [],
  timezone: TIMEZONE,
  hasOvernightShifts: false,
  nowMs: 0,
});
const IN_STATE: PunchState = { ...OUT_STATE, presence: 'in', isShiftOpen: true };
const TYPES = INTERRUPTION_TYPES.map(type => ({
  ...type,
  active: ['BREAK', 'DOCTOR'].includes(type.code),
}));

function formatAction({ type, interruptionTypeId }: PunchAction) {
  return interruptionTypeId === null ? type : `${type} ${interruptionTypeId}`;
}

test('offers arrival and the active types except BREAK while out', () => {
  const actions = getNextActions(OUT_STATE, TYPES);

  expect(actions.map(formatAction)).toEqual(['arrival', 'interruptionStart DOCTOR']);
});

test('offers departure and the active types while in', () => {
  const actions = getNextActions(IN_STATE, TYPES);

  expect(actions.map(formatAction)).toEqual([
    'departure',
    'interruptionStart BREAK',
    'interruptionStart DOCTOR',
  ]);
});

test('offers only the end while interrupted, even for an inactive type', () => {
  const actions = getNextActions(
    { ...IN_STATE, presence: 'interrupted', interruptionTypeId: 'TRIP' },
    TYPES,
  );

  expect(actions.map(formatAction)).toEqual(['interruptionEnd TRIP']);
});

test('adds arrival past the deadline', () => {
  const actions = getNextActions({ ...IN_STATE, isPastDeadline: true }, TYPES);

  expect(actions.map(formatAction)).toEqual([
    'departure',
    'arrival',
    'interruptionStart BREAK',
    'interruptionStart DOCTOR',
  ]);
});

test('lists the remaining actions as other actions', () => {
  const actions = getOtherActions(OUT_STATE, TYPES);

  expect(actions.map(formatAction)).toEqual([
    'departure',
    'interruptionEnd',
    'interruptionStart BREAK',
  ]);
});

test('sorts default types first and the others by Czech name', () => {
  const types = [
    { code: 'A', name: 'Chata' },
    { code: 'SICK', name: 'Nemoc' },
    { code: 'B', name: 'Hory' },
    { code: 'BREAK', name: 'Přestávka' },
  ];

  const sortedTypes = sortInterruptionTypes(types);

  expect(sortedTypes.map(type => type.name)).toEqual(['Přestávka', 'Nemoc', 'Hory', 'Chata']);
});

test.each([
  ['arrival', null, true],
  ['departure', null, false],
  ['interruptionEnd', 'DOCTOR', true],
  ['interruptionStart', 'TRIP', true],
  ['interruptionStart', 'DOCTOR', false],
] as const)('startsWork for %s with type %s is %s', (type, interruptionTypeId, expected) => {
  expect(startsWork({ type, interruptionTypeId }, INTERRUPTION_TYPES)).toBe(expected);
});
