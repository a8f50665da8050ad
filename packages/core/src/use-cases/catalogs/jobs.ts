import type { JobInput } from '../../api/catalogs';
import type { ItemList } from '../../api/common';
import type { Job } from '../../model/catalog';
import { requireAdmin, requireUser } from '../access';
import type { CompanyContext, UseCaseContext } from '../context';
import { createItemBase, deleteItem, listItems, requireItem, saveItem } from './catalog-items';
import { requireCentre } from './centres';

export function requireJob({ repositories }: CompanyContext, id: string): Promise<Job> {
  return requireItem(repositories.jobs, 'job', id);
}

async function saveJob(context: CompanyContext, job: Job): Promise<Job> {
  if (job.centreId !== null) {
    await requireCentre(context, job.centreId);
  }
  return saveItem(context, context.repositories.jobs, job);
}

export async function listJobs(context: UseCaseContext): Promise<ItemList<Job>> {
  requireUser(context.caller);
  return listItems(context.repositories.jobs);
}

export async function createJob(context: UseCaseContext, input: JobInput): Promise<Job> {
  requireAdmin(context.caller);
  return saveJob(context, { ...createItemBase(context), centreId: null, ...input });
}

export async function updateJob(
  context: UseCaseContext,
  id: string,
  changes: Partial<JobInput>,
): Promise<Job> {
  requireAdmin(context.caller);
  return saveJob(context, { ...(await requireJob(context, id)), ...changes });
}

export async function deleteJob(context: UseCaseContext, id: string): Promise<Job> {
  requireAdmin(context.caller);
  return deleteItem(context, context.repositories.jobs, await requireJob(context, id));
}
