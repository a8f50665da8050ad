import { chunk } from 'es-toolkit';
import type { FlexiHttp, FlexiRow } from './flexi-http';

const MAX_EMPLOYEES_PER_REQUEST = 200;

export interface EmployeeWrite {
  employeeId: string;
  rows: FlexiRow[];
}

export type RefusalHandler = (employeeId: string, exportError: string) => void;

/** One bad row fails a whole request, so a refused request is halved until its cause is alone. */
export async function writeEmployeeRows(
  http: FlexiHttp,
  evidence: string,
  writes: EmployeeWrite[],
  onRefusal: RefusalHandler,
): Promise<void> {
  async function writeBatch(batch: EmployeeWrite[]): Promise<void> {
    const rows = batch.flatMap(write => write.rows);
    const refusalText = await http.writeRows(evidence, rows);
    if (refusalText === null) {
      return;
    }
    if (batch.length === 1) {
      batch.forEach(write => onRefusal(write.employeeId, refusalText));
      return;
    }
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
      await writeBatch(half);
    }
  }

  const nonEmptyWrites = writes.filter(write => write.rows.length > 0);
  for (const batch of chunk(nonEmptyWrites, MAX_EMPLOYEES_PER_REQUEST)) {
    await writeBatch(batch);
  }
}
