import { compact, uniq } from 'es-toolkit';
import { isKeptRejectionCode, type RecordResult, type RecordResults } from '../../api/records';
import { requireDomainError, type DomainError } from '../../errors';
import type { Employee } from '../../model/employee';
import type { AttendanceRecord, RejectedRecord } from '../../model/record';
import type { Caller } from '../../model/session';
import type { Conflicts } from '../../repositories/attendance-repositories';
import { compareRecords } from '../../timesheet/timesheet-record';
import {
  getNowInstant,
  runInTransaction,
  type CompanyContext,
  type UseCaseContext,
} from '../context';
import { addManualRecord } from '../records/record-edits';
import { parseBatchItem, type BatchItem } from './batch-items';
import { findPunchConflicts } from './punch-history';
import { loadPunchValidator } from './punch-validator';

/** The records of one request. */
interface Submission {
  caller: Caller;
  inputs: unknown[];
}

type Outcome = Omit<RecordResult, 'id'>;

interface Batch {
  items: BatchItem[];
  lockedEmployees: Employee[];
  conflicts: Conflicts;
  /** The ids that are stored or dismissed. It grows as the batch is processed. */
  knownIds: Set<string | undefined>;
  openRejections: RejectedRecord[];
  /** An item without an outcome has a known id. */
  outcomeByItem: Map<BatchItem, Outcome>;
}

function toRejectedOutcome({ code, message, details }: DomainError): Outcome {
  return { status: 'rejected', error: { code, message, details } };
}

// The lock comes first, so that the reads see what a concurrent batch or month close committed.
async function openBatch(transaction: CompanyContext, items: BatchItem[]): Promise<Batch> {
  const { repositories } = transaction;
  const records = items.filter(item => item.kind !== 'malformed').map(item => item.record);
  const lockedEmployees = await repositories.employees.lock(
    uniq(records.map(record => record.employeeId)),
  );
  const ids = compact(items.map(item => item.id));
  const conflicts = await findPunchConflicts(transaction, records, ids);
  const { storedIds, rejectedIds } = conflicts;
  const rejections =
    rejectedIds.length === 0 ? [] : await repositories.rejectedRecords.list({ ids: rejectedIds });
  const decidedIds = rejections.filter(({ state }) => state !== 'open').map(({ id }) => id);
  return {
    items,
    lockedEmployees,
    conflicts,
    knownIds: new Set([...storedIds, ...decidedIds]),
    openRejections: rejections.filter(({ state }) => state === 'open'),
    outcomeByItem: new Map(),
  };
}

async function storePunches(transaction: CompanyContext, batch: Batch): Promise<void> {
  const { knownIds, outcomeByItem } = batch;
  const items = batch.items
    .filter(item => item.kind === 'punch')
    .filter(item => !knownIds.has(item.id))
    .sort((a, b) => compareRecords(a.record, b.record));
  const validator = await loadPunchValidator(transaction, batch, items);
  // Taken after the wait for the lock, so that the commit follows within the cursor's overlap.
  const updatedAt = getNowInstant(transaction);
  const newRecords: AttendanceRecord[] = [];
  const rejectionsById = new Map<string, RejectedRecord>();

  for (const item of items) {
    const record = { ...validator.attributePunch(item), updatedAt };
    const { id } = record;
    try {
      const status = knownIds.has(id) ? 'duplicate' : validator.validatePunch(item);
      outcomeByItem.set(item, { status });
      knownIds.add(id);
      if (status === 'stored') {
        newRecords.push(record);
      }
    } catch (caughtError) {
      const error = requireDomainError(caughtError);
      outcomeByItem.set(item, toRejectedOutcome(error));
      if (isKeptRejectionCode(error.code)) {
        rejectionsById.set(id, { id, record, errorCode: error.code, state: 'open' });
      }
    }
  }

  // A rejected punch that a retry has now delivered no longer needs an administrator.
  for (const rejection of batch.openRejections.filter(({ id }) => knownIds.has(id))) {
    rejectionsById.set(rejection.id, { ...rejection, state: 'applied' });
  }
  await transaction.repositories.records.insert(newRecords);
  await transaction.repositories.rejectedRecords.save([...rejectionsById.values()]);
}

async function storeManualRecords(transaction: CompanyContext, batch: Batch): Promise<void> {
  for (const item of batch.items) {
    if (item.kind === 'manual' && !batch.knownIds.has(item.id)) {
      try {
        await addManualRecord({ ...transaction, caller: item.caller }, item.record);
        batch.outcomeByItem.set(item, { status: 'stored' });
        batch.knownIds.add(item.id);
      } catch (error) {
        batch.outcomeByItem.set(item, toRejectedOutcome(requireDomainError(error)));
      }
    }
  }
}

function getOutcome({ knownIds, outcomeByItem }: Batch, item: BatchItem): Outcome {
  if (item.kind === 'malformed' && !knownIds.has(item.id)) {
    return toRejectedOutcome(item.error);
  }
  return outcomeByItem.get(item) ?? { status: 'duplicate' };
}

/** Does `storeRecords` for several callers of one company in a single transaction. */
export function storeSubmissions(
  context: CompanyContext,
  submissions: Submission[],
): Promise<RecordResult[]> {
  const now = getNowInstant(context);
  const items = submissions.flatMap(({ caller, inputs }) =>
    inputs.map(input => parseBatchItem(caller, input, now)),
  );
  return runInTransaction(context, async transaction => {
    const batch = await openBatch(transaction, items);
    await storePunches(transaction, batch);
    await storeManualRecords(transaction, batch);
    return items.map(item => ({ id: item.sentId, ...getOutcome(batch, item) }));
  });
}

/** Stores each acceptable record once, and returns one result per element of `inputs`, in order. */
export async function storeRecords(
  context: UseCaseContext,
  inputs: unknown[],
): Promise<RecordResults> {
  return { results: await storeSubmissions(context, [{ caller: context.caller, inputs }]) };
}
