import { runInTransaction, type CompanyContext } from './context';

/** Runs `work` in a transaction that holds `company.lock`. Take employee locks after this one. */
export function runWithCompanyLock<Context extends CompanyContext, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await transaction.repositories.company.lock();
    return work(transaction);
  });
}
