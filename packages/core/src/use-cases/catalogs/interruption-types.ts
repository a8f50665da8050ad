import type { InterruptionTypeInput } from '../../api/catalogs';
import type { ItemList } from '../../api/common';
import { DomainError } from '../../errors';
import { isReservedCode, TOIL_CODE, type InterruptionType } from '../../model/catalog';
import { UNPAID_TYPE } from '../../model/default-interruption-types';
import { requireAdmin, requireUser } from '../access';
import type { CompanyContext, UseCaseContext } from '../context';
import { createItemBase, deleteItem, listItems, requireItem, saveItem } from './catalog-items';

export function requireInterruptionType(
  { repositories }: CompanyContext,
  id: string,
): Promise<InterruptionType> {
  return requireItem(repositories.interruptionTypes, 'interruption type', id);
}

function requireUnreservedCode(code: string): void {
  if (isReservedCode(code)) {
    throw new DomainError('reservedCode', `code "${code}" belongs to a built-in type`);
  }
}

// A closed month stores its hours by code, so a new code would detach them from their type.
async function requireChangeableCode(
  { repositories }: CompanyContext,
  type: InterruptionType,
): Promise<void> {
  requireUnreservedCode(type.code);
  if (await repositories.interruptionTypes.isInUse(type.id)) {
    throw new DomainError('codeLocked', `code "${type.code}" cannot change: the type is in use`);
  }
}

function saveType(context: CompanyContext, type: InterruptionType): Promise<InterruptionType> {
  if (type.code === TOIL_CODE && (type.paid || type.countsAsWork || type.isExcused)) {
    throw new DomainError(
      'invalidInput',
      'paid, countsAsWork and isExcused must be false for TOIL',
    );
  }
  return saveItem(context, context.repositories.interruptionTypes, type);
}

export async function listInterruptionTypes(
  context: UseCaseContext,
): Promise<ItemList<InterruptionType>> {
  requireUser(context.caller);
  return listItems(context.repositories.interruptionTypes);
}

export async function createInterruptionType(
  context: UseCaseContext,
  input: InterruptionTypeInput,
): Promise<InterruptionType> {
  requireAdmin(context.caller);
  requireUnreservedCode(input.code);
  return saveType(context, { ...createItemBase(context), ...UNPAID_TYPE, ...input });
}

export async function updateInterruptionType(
  context: UseCaseContext,
  id: string,
  changes: Partial<InterruptionTypeInput>,
): Promise<InterruptionType> {
  requireAdmin(context.caller);
  const type = await requireInterruptionType(context, id);
  const changedType = { ...type, ...changes };
  if (changedType.code !== type.code) {
    requireUnreservedCode(changedType.code);
    await requireChangeableCode(context, type);
  }
  return saveType(context, changedType);
}

/** BREAK and TOIL are only deactivated, because they could not be created again. */
export async function deleteInterruptionType(
  context: UseCaseContext,
  id: string,
): Promise<InterruptionType> {
  requireAdmin(context.caller);
  const type = await requireInterruptionType(context, id);
  return isReservedCode(type.code)
    ? saveType(context, { ...type, active: false })
    : deleteItem(context, context.repositories.interruptionTypes, type);
}
