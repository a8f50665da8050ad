import type { ApprovalRequest } from '@tapsheet/core/model/approval-request';
import type { DateRange } from '@tapsheet/core/timesheet/date-range';
import { getLocalDate } from '@tapsheet/core/timesheet/local-time';

export function getRequestDates(request: ApprovalRequest, timezone: string): DateRange {
  if (request.kind === 'absence') {
    return request;
  }
  const date = getLocalDate(Date.parse(request.at), timezone);
  return { startDate: date, endDate: date };
}
