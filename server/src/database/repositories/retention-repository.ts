import {
  PURGED_RECORD_FIELDS,
  type RetentionRepository,
} from '@tapsheet/core/repositories/retention-repository';
import { sql } from 'kysely';
import type { CompanyScope } from '../queries';

export function createRetentionRepository({ db, companyId }: CompanyScope): RetentionRepository {
  return {
    // One statement, so that no photo outlives the reference through which it is found.
    purgePhotosAndPositions: async cutoff => {
      await sql`
        with expired_records as (
          select id, "photoRef" from records
          where "companyId" = ${companyId}
            and (lat is not null or "photoRef" is not null)
            and least(at, "receivedAt") < ${cutoff}
          for no key update
        ), expired_rejections as (
          select id, (record->>'photoRef')::uuid as "photoRef" from rejected_records
          where "companyId" = ${companyId}
            and (record->>'lat' is not null or record->>'photoRef' is not null)
            and least((record->>'at')::timestamptz, (record->>'receivedAt')::timestamptz) < ${cutoff}
          for no key update
        ), purged_records as (
          update records set lat = null, lon = null, "accuracyM" = null, "photoRef" = null
          where "companyId" = ${companyId} and id in (select id from expired_records)
        ), purged_rejections as (
          update rejected_records
          set record = record || ${JSON.stringify(PURGED_RECORD_FIELDS)}::jsonb
          where "companyId" = ${companyId} and id in (select id from expired_rejections)
        )
        delete from photos
        where "companyId" = ${companyId} and id in (
          select "photoRef" from expired_records union all select "photoRef" from expired_rejections
        )
      `.execute(db);
    },
  };
}
