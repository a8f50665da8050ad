import { absenceSchema } from '@tapsheet/core/model/absence';
import { editLogSchema } from '@tapsheet/core/model/edit-log';
import type {
  AbsenceRepository,
  EditLogRepository,
  PhotoRepository,
} from '@tapsheet/core/repositories/attendance-repositories';
import type { DateRange } from '@tapsheet/core/timesheet/date-range';
import { sql, type Expression, type SqlBool } from 'kysely';
import {
  insertRows,
  matchAnyOf,
  matchUpdatedAfter,
  upsertRows,
  type CompanyScope,
} from '../queries';

const ABSENCE_COLUMNS = absenceSchema.keyof().options;
const EDIT_LOG_COLUMNS = editLogSchema.keyof().options;

function matchOverlap(range: DateRange | undefined): Expression<SqlBool> {
  return range
    ? sql`"startDate" <= ${range.endDate} and "endDate" >= ${range.startDate}`
    : sql`true`;
}

export function createAbsenceRepository(scope: CompanyScope): AbsenceRepository {
  return {
    list: ({ ids, employeeIds, range, updatedAfter }) =>
      scope.db
        .selectFrom('absences')
        .select(ABSENCE_COLUMNS)
        .where('companyId', '=', scope.companyId)
        .where(matchAnyOf('id', ids))
        .where(matchAnyOf('employeeId', employeeIds))
        .where(matchOverlap(range))
        .where(matchUpdatedAfter(updatedAfter))
        .orderBy('startDate')
        .execute(),
    save: absences => upsertRows(scope, 'absences', absences),
  };
}

export function createEditLogRepository(scope: CompanyScope): EditLogRepository {
  return {
    list: ids =>
      scope.db
        .selectFrom('edit_logs')
        .select(EDIT_LOG_COLUMNS)
        .where('companyId', '=', scope.companyId)
        .where(({ or }) => or([matchAnyOf('recordId', ids), matchAnyOf('absenceId', ids)]))
        .orderBy('sequenceNumber')
        .execute(),
    insert: editLogs => insertRows(scope, 'edit_logs', editLogs),
  };
}

export function createPhotoRepository({ db, companyId }: CompanyScope): PhotoRepository {
  return {
    find: id =>
      db
        .selectFrom('photos')
        .select(['id', 'employeeId', 'kind', 'content', 'takenAt'])
        .where('companyId', '=', companyId)
        .where('id', '=', id)
        .executeTakeFirst(),
    insert: async photo => {
      await db
        .insertInto('photos')
        .values({ ...photo, companyId })
        .execute();
    },
    remove: async id => {
      await db
        .deleteFrom('photos')
        .where('companyId', '=', companyId)
        .where('id', '=', id)
        .execute();
    },
  };
}
