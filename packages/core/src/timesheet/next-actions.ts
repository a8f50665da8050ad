import { differenceWith } from 'es-toolkit';
import { BREAK_CODE, type InterruptionType } from '../model/catalog';
import { DEFAULT_INTERRUPTION_TYPES } from '../model/default-interruption-types';
import type { RecordType } from '../model/record';
import { compareText } from '../text';
import type { PunchState } from './punch-state';

export interface PunchAction {
  type: RecordType;
  interruptionTypeId: string | null;
}

const ARRIVAL: PunchAction = { type: 'arrival', interruptionTypeId: null };
const DEPARTURE: PunchAction = { type: 'departure', interruptionTypeId: null };

function getDefaultTypeIndex(code: string): number {
  const index = DEFAULT_INTERRUPTION_TYPES.findIndex(type => type.code === code);
  return index === -1 ? DEFAULT_INTERRUPTION_TYPES.length : index;
}

/** Returns a copy with the default types first, in their fixed order, and the others by name. */
export function sortInterruptionTypes<Type extends Pick<InterruptionType, 'code' | 'name'>>(
  interruptionTypes: readonly Type[],
): Type[] {
  return [...interruptionTypes].sort(
    (a, b) =>
      getDefaultTypeIndex(a.code) - getDefaultTypeIndex(b.code) || compareText(a.name, b.name),
  );
}

function listStartActions(interruptionTypes: readonly InterruptionType[]): PunchAction[] {
  const activeTypes = interruptionTypes.filter(type => type.active && !type.deleted);
  return sortInterruptionTypes(activeTypes).map(type => ({
    type: 'interruptionStart',
    interruptionTypeId: type.id,
  }));
}

function getEndAction({ interruptionTypeId }: PunchState): PunchAction {
  return { type: 'interruptionEnd', interruptionTypeId };
}

/** Returns the actions to offer in `state`, with the primary action first. */
export function getNextActions(
  state: PunchState,
  interruptionTypes: readonly InterruptionType[],
): [PunchAction, ...PunchAction[]] {
  const lateActions = state.isPastDeadline ? [ARRIVAL] : [];
  switch (state.presence) {
    case 'out':
      return [
        ARRIVAL,
        ...listStartActions(interruptionTypes.filter(type => type.code !== BREAK_CODE)),
      ];
    case 'in':
      return [DEPARTURE, ...lateActions, ...listStartActions(interruptionTypes)];
    case 'interrupted':
      return [getEndAction(state), ...lateActions];
  }
}

/** Returns every action that `getNextActions` omits, for a device whose `state` may be stale. */
export function getOtherActions(
  state: PunchState,
  interruptionTypes: readonly InterruptionType[],
): PunchAction[] {
  const allActions = [
    ARRIVAL,
    DEPARTURE,
    getEndAction(state),
    ...listStartActions(interruptionTypes),
  ];
  return differenceWith(allActions, getNextActions(state, interruptionTypes), isSameAction);
}

export function isSameAction(a: PunchAction, b: PunchAction): boolean {
  return a.type === b.type && a.interruptionTypeId === b.interruptionTypeId;
}

/** The job picker follows the actions for which this is true. */
export function startsWork(
  action: PunchAction,
  interruptionTypes: readonly InterruptionType[],
): boolean {
  return action.type === 'interruptionStart'
    ? interruptionTypes.some(type => type.id === action.interruptionTypeId && type.countsAsWork)
    : action.type !== 'departure';
}
