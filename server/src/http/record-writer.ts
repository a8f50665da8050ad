import { MAX_BATCH_LENGTH, type RecordResults } from '@tapsheet/core/api/records';
import type { CompanyContext, UseCaseContext } from '@tapsheet/core/use-cases/context';
import { storeSubmissions } from '@tapsheet/core/use-cases/punches/store-records';

const MAX_TRANSACTIONS_PER_COMPANY = 2;

interface QueuedRequest {
  context: UseCaseContext;
  inputs: unknown[];
  resolve(results: RecordResults): void;
  reject(error: unknown): void;
}

interface CompanyQueue {
  requests: QueuedRequest[];
  transactionCount: number;
}

type RecordWriter = (context: UseCaseContext, inputs: unknown[]) => Promise<RecordResults>;

/** Removes requests from the front of the queue until they fill a batch. */
function takeGroup({ requests }: CompanyQueue): QueuedRequest[] {
  let requestCount = 0;
  let recordCount = 0;
  for (const { inputs } of requests) {
    requestCount += 1;
    recordCount += inputs.length;
    if (recordCount >= MAX_BATCH_LENGTH) {
      break;
    }
  }
  return requests.splice(0, requestCount);
}

async function storeGroup(companyContext: CompanyContext, group: QueuedRequest[]): Promise<void> {
  const submissions = group.map(({ context, inputs }) => ({ caller: context.caller, inputs }));
  try {
    const results = await storeSubmissions(companyContext, submissions);
    group.forEach(({ inputs, resolve }) => resolve({ results: results.splice(0, inputs.length) }));
  } catch (error) {
    group.forEach(({ reject }) => reject(error));
  }
}

async function drainQueue(queue: CompanyQueue): Promise<void> {
  queue.transactionCount += 1;
  while (queue.requests[0]) {
    await storeGroup(queue.requests[0].context, takeGroup(queue));
  }
  queue.transactionCount -= 1;
}

/**
 * Returns `storeRecords` with group commit: requests that arrive while a company's transactions
 * are running share the next one. A burst of punches then costs a few commits, and punches that
 * wait for a month close cannot occupy the whole connection pool.
 */
export function createRecordWriter(): RecordWriter {
  const queueByCompanyId: Record<string, CompanyQueue> = {};
  return (context, inputs) =>
    new Promise((resolve, reject) => {
      const queue = (queueByCompanyId[context.company.id] ??= {
        requests: [],
        transactionCount: 0,
      });
      queue.requests.push({ context, inputs, resolve, reject });
      if (queue.transactionCount < MAX_TRANSACTIONS_PER_COMPANY) {
        void drainQueue(queue);
      }
    });
}
