import { groupBy, orderBy, partition } from 'es-toolkit';
import {
  attentionKindSchema,
  MAX_ATTENTION_ITEMS,
  type AttentionItem,
  type AttentionList,
  type AttentionReviewInput,
} from '../../api/attention';
import type { ItemList } from '../../api/common';
import type { MonthQuery } from '../../api/months';
import type { Employee } from '../../model/employee';
import { sortBySurname } from '../../text';
import { getMonthCentreId } from '../../timesheet/employment';
import { getMonthDateRange } from '../../timesheet/local-time';
import { canEditCentre, canManageCentre, requireManager } from '../access';
import { getNowInstant, getToday, type CompanyContext, type UseCaseContext } from '../context';
import { requireEditRights } from '../months/month-access';
import { loadOpenEmployees } from '../months/month-members';
import { loadMonthCalendar, mapMonthInputs } from '../months/month-sheets';
import { getFindingEmployeeId, getFindingKey } from './findings';
import { listMonthFindings, type Finding } from './month-findings';

/** Returns the findings by employee id. A closed month has none, because it cannot be changed. */
async function loadFindings(
  context: CompanyContext,
  employees: Employee[],
  month: string,
): Promise<Map<string, Finding[]>> {
  const { repositories } = context;
  const closedSummaries = await repositories.closedMonths.listSummaries({ months: [month] });
  const openEmployees = await loadOpenEmployees(context, employees, month, closedSummaries);
  const { recordRange } = await loadMonthCalendar(context, month);
  const records = await repositories.records.listSuspicious(recordRange);
  const recordsByEmployeeId = groupBy(records, record => record.employeeId);
  const today = getToday(context);
  const entries = await mapMonthInputs(context, openEmployees, month, input => {
    const { id } = input.employee;
    return [id, listMonthFindings(input, recordsByEmployeeId[id] ?? [], today)] as const;
  });
  return new Map(entries);
}

async function loadItems(
  context: UseCaseContext,
  employees: Employee[],
  month: string,
): Promise<AttentionItem[]> {
  const user = requireManager(context.caller);
  const findingsByEmployeeId = await loadFindings(context, employees, month);
  const reviews = await context.repositories.attentionReviews.list(getMonthDateRange(month));
  const reviewedKeys = new Set(reviews.map(review => review.itemKey));
  return sortBySurname(employees).flatMap(employee => {
    const { id, name: employeeName, photoRef } = employee;
    const canEdit = canEditCentre(user, getMonthCentreId(employee, month));
    return (findingsByEmployeeId.get(id) ?? []).map(finding => {
      const key = getFindingKey(finding, finding.record?.id);
      return {
        key,
        employeeName,
        photoRef,
        canEdit,
        isReviewed: reviewedKeys.has(key),
        ...finding,
      };
    });
  });
}

/** Lists the findings in the caller's centres by kind, and within a kind the newest first. */
export async function listAttentionItems(
  context: UseCaseContext,
  { month, centre }: MonthQuery,
): Promise<AttentionList> {
  const user = requireManager(context.caller);
  const employees = (await context.repositories.employees.list()).filter(employee => {
    const centreId = getMonthCentreId(employee, month);
    return canManageCentre(user, centreId) && (centre === undefined || centre === centreId);
  });
  const items = orderBy(
    await loadItems(context, employees, month),
    [item => attentionKindSchema.options.indexOf(item.kind), 'date'],
    ['asc', 'desc'],
  );
  const [reviewedItems, openItems] = partition(items, item => item.isReviewed);
  return {
    items: [openItems, reviewedItems].flatMap(group => group.slice(0, MAX_ATTENTION_ITEMS)),
    openCount: openItems.length,
  };
}

/** Returns the changed items. The key of a finding that no longer exists is ignored. */
export async function reviewAttentionItems(
  context: UseCaseContext,
  { month, itemKeys, isReviewed }: AttentionReviewInput,
): Promise<ItemList<AttentionItem>> {
  const user = requireManager(context.caller);
  const { repositories } = context;
  const employeeIds = new Set(itemKeys.map(getFindingEmployeeId));
  const employees = (await repositories.employees.list()).filter(({ id }) => employeeIds.has(id));
  employees.forEach(employee => requireEditRights(user, employee, [month]));
  const employeeItems = await loadItems(context, employees, month);
  const items = employeeItems.filter(item => itemKeys.includes(item.key));

  if (isReviewed) {
    const reviewer = { userId: user.id, at: getNowInstant(context) };
    await repositories.attentionReviews.save(
      items.map(({ key, employeeId, date }) => ({ itemKey: key, employeeId, date, ...reviewer })),
    );
  } else {
    await repositories.attentionReviews.remove(items.map(item => item.key));
  }
  return { items: items.map(item => ({ ...item, isReviewed })) };
}
