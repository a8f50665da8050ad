import type { AttendanceRecord } from '../../model/record';
import { PURGED_RECORD_FIELDS, type RetentionRepository } from '../retention-repository';
import type { TableProvider } from './tables';

function hasExpiredData(record: AttendanceRecord, cutoff: string): boolean {
  const hasData = record.lat !== null || record.photoRef !== null;
  return hasData && (record.at < cutoff || record.receivedAt < cutoff);
}

export function createRetentionRepository(getTable: TableProvider): RetentionRepository {
  const records = getTable('records');
  const rejectedRecords = getTable('rejectedRecords');

  function purgeRecord(record: AttendanceRecord): AttendanceRecord {
    if (record.photoRef !== null) {
      getTable('photos').removeRow(record.photoRef);
    }
    return { ...record, ...PURGED_RECORD_FIELDS };
  }

  return {
    purgePhotosAndPositions: async cutoff => {
      records
        .listRows()
        .filter(record => hasExpiredData(record, cutoff))
        .forEach(record => records.putRow(record.id, purgeRecord(record)));
      rejectedRecords
        .listRows()
        .filter(row => hasExpiredData(row.record, cutoff))
        .forEach(row =>
          rejectedRecords.putRow(row.id, { ...row, record: purgeRecord(row.record) }),
        );
    },
  };
}
