import { compact } from 'es-toolkit';
import type { PhotoReference } from '../../api/records';
import { DomainError, requireFound } from '../../errors';
import { getTermOnDate, type Employee } from '../../model/employee';
import type { Photo } from '../../model/photo';
import { getLocalMonth } from '../../timesheet/local-time';
import { isCentreOfDevice } from '../access';
import { getToday, runInTransaction, type UseCaseContext } from '../context';
import { lockEmployee, requireEmployee } from '../employees/employee-lookups';
import { canReadMonth } from '../months/month-access';
import { requirePunchRights, resolvePunchDevice } from '../punches/punch-access';
import { requireRecord } from '../records/record-edits';
import { requireJpeg } from './jpeg';

type PhotoMetadata = Pick<Photo, 'employeeId' | 'kind' | 'takenAt'>;

function canReadPhoto(context: UseCaseContext, photo: PhotoMetadata, employee: Employee): boolean {
  const { caller, company } = context;
  if (caller.kind === 'terminal') {
    const { centreId } = getTermOnDate(employee.terms, getToday(context));
    return photo.kind === 'profile' && isCentreOfDevice(caller.device, centreId);
  }
  if (photo.kind === 'profile') {
    return caller.user.role !== 'employee' || caller.user.employeeId === employee.id;
  }
  const month = getLocalMonth(Date.parse(photo.takenAt), company.timezone);
  return canReadMonth(caller.user, employee, month);
}

async function requireReadRights(context: UseCaseContext, photo: PhotoMetadata): Promise<void> {
  if (!canReadPhoto(context, photo, await requireEmployee(context, photo.employeeId))) {
    throw new DomainError(
      'forbidden',
      `caller may not read a ${photo.kind} photo of employee "${photo.employeeId}"`,
    );
  }
}

/** Returns the JPEG of a profile photo or a check photo. */
export async function getPhoto(context: UseCaseContext, id: string): Promise<Uint8Array> {
  const photo = requireFound(await context.repositories.photos.find(id), 'photo', id);
  await requireReadRights(context, photo);
  return photo.content;
}

export async function getRecordPhoto(
  context: UseCaseContext,
  recordId: string,
): Promise<Uint8Array> {
  const { employeeId, at, photoRef } = await requireRecord(context, recordId);
  await requireReadRights(context, { employeeId, kind: 'check', takenAt: at });
  const photo = photoRef === null ? undefined : await context.repositories.photos.find(photoRef);
  return requireFound(photo, 'photo of record', recordId).content;
}

/** A record keeps its first photo. A photo changes no figure, so a closed month accepts it. */
export async function saveRecordPhoto(
  context: UseCaseContext,
  recordId: string,
  content: Uint8Array,
): Promise<PhotoReference> {
  const { employeeId, deviceId } = await requireRecord(context, recordId);
  const [namedDevice] = await context.repositories.devices.list({
    ids: compact([deviceId]),
  });
  const device = resolvePunchDevice(context.caller, namedDevice);
  return runInTransaction(context, async transaction => {
    const { photos, records } = transaction.repositories;
    const employee = await lockEmployee(transaction, employeeId);
    const record = await requireRecord(transaction, recordId);
    requirePunchRights(transaction, employee, record, device);
    requireJpeg(content);
    if (record.photoRef !== null) {
      return { photoRef: record.photoRef };
    }
    const photoRef = context.createId();
    await photos.insert({ id: photoRef, employeeId, kind: 'check', content, takenAt: record.at });
    await records.update({ ...record, photoRef });
    return { photoRef };
  });
}
