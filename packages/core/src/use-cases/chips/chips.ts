import type { ChipInput } from '../../api/chips';
import type { ItemList } from '../../api/common';
import { DomainError, requireFound } from '../../errors';
import { isRandomChipUid, type Chip } from '../../model/chip';
import { requireAdmin } from '../access';
import { runWithCompanyLock } from '../company-lock';
import { getNowInstant, type CompanyContext, type UseCaseContext } from '../context';
import { requireEmployee, requireUnarchivedEmployee } from '../employees/employee-lookups';

/** Includes inactive chips, each with its last holder. */
export async function listChips(context: UseCaseContext): Promise<ItemList<Chip>> {
  requireAdmin(context.caller);
  return { items: await context.repositories.chips.list() };
}

/** The rows remain, so that terminals learn of the change. The caller holds `company.lock`. */
export async function deactivateChips(
  context: CompanyContext,
  filter: { uids?: string[]; employeeIds?: string[] },
): Promise<void> {
  const chips = await context.repositories.chips.list(filter);
  const updatedAt = getNowInstant(context);
  await context.repositories.chips.save(
    chips.filter(chip => chip.active).map(chip => ({ ...chip, active: false, updatedAt })),
  );
}

async function assignChip(context: CompanyContext, uid: string, employeeId: string): Promise<Chip> {
  const [storedChip] = await context.repositories.chips.list({ uids: [uid] });
  if (!storedChip?.active) {
    const now = getNowInstant(context);
    const chip = { uid, employeeId, active: true, enrolledAt: now, updatedAt: now };
    await context.repositories.chips.save([chip]);
    return chip;
  }
  if (storedChip.employeeId === employeeId) {
    return storedChip;
  }
  const holder = await requireEmployee(context, storedChip.employeeId);
  throw new DomainError('chipInUse', `chip "${uid}" belongs to employee "${holder.id}"`, {
    employeeId: holder.id,
    employeeName: holder.name,
  });
}

/** Assigns a new or an inactive chip. Repeating an enrolment changes nothing. */
export async function enrolChip(
  context: UseCaseContext,
  { uid, employeeId, replacedUid }: ChipInput,
): Promise<Chip> {
  requireAdmin(context.caller);
  if (isRandomChipUid(uid)) {
    throw new DomainError('randomChipUid', `uid "${uid}" is generated anew on every read`);
  }
  return runWithCompanyLock(context, async transaction => {
    await requireUnarchivedEmployee(transaction, employeeId);
    if (replacedUid !== undefined) {
      await deactivateChips(transaction, { uids: [replacedUid], employeeIds: [employeeId] });
    }
    return assignChip(transaction, uid, employeeId);
  });
}

export async function deactivateChip(context: UseCaseContext, uid: string): Promise<Chip> {
  requireAdmin(context.caller);
  return runWithCompanyLock(context, async transaction => {
    await deactivateChips(transaction, { uids: [uid] });
    const [chip] = await transaction.repositories.chips.list({ uids: [uid] });
    return requireFound(chip, 'chip', uid);
  });
}
