import type { EmployeeDetails } from '../../api/employees';
import type { Photo } from '../../model/photo';
import { requireAdmin } from '../access';
import { runWithCompanyLock } from '../company-lock';
import { getNowInstant, type UseCaseContext } from '../context';
import { requireJpeg } from '../photos/jpeg';
import { lockEmployee } from './employee-lookups';
import { saveEmployee } from './employees';

function replaceProfilePhoto(
  context: UseCaseContext,
  employeeId: string,
  photo: Photo | null,
): Promise<EmployeeDetails> {
  return runWithCompanyLock(context, async transaction => {
    const { photos } = transaction.repositories;
    const employee = await lockEmployee(transaction, employeeId);
    if (photo) {
      await photos.insert(photo);
    }
    const details = await saveEmployee(transaction, { ...employee, photoRef: photo?.id ?? null });
    if (employee.photoRef !== null) {
      await photos.remove(employee.photoRef);
    }
    return details;
  });
}

/** Each photo gets a new `photoRef`, so that devices can cache photos by it. */
export async function setProfilePhoto(
  context: UseCaseContext,
  employeeId: string,
  content: Uint8Array,
): Promise<EmployeeDetails> {
  requireAdmin(context.caller);
  requireJpeg(content);
  return replaceProfilePhoto(context, employeeId, {
    id: context.createId(),
    employeeId,
    kind: 'profile',
    content,
    takenAt: getNowInstant(context),
  });
}

export async function removeProfilePhoto(
  context: UseCaseContext,
  employeeId: string,
): Promise<EmployeeDetails> {
  requireAdmin(context.caller);
  return replaceProfilePhoto(context, employeeId, null);
}
