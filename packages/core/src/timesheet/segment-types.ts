import { BREAK_CODE, type InterruptionType } from '../model/catalog';
import type { DaySegment } from '../model/month';

/** Looking up the null id of ordinary work yields undefined. */
export type TypesById = ReadonlyMap<string | null, InterruptionType>;

export function indexTypesById(interruptionTypes: readonly InterruptionType[]): TypesById {
  return new Map(interruptionTypes.map(type => [type.id, type]));
}

export function isWorkSegment({ interruptionTypeId }: DaySegment, typesById: TypesById): boolean {
  return interruptionTypeId === null || typesById.get(interruptionTypeId)?.countsAsWork === true;
}

export function isBreakSegment({ interruptionTypeId }: DaySegment, typesById: TypesById): boolean {
  return interruptionTypeId !== null && typesById.get(interruptionTypeId)?.code === BREAK_CODE;
}
