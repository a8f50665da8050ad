import { parseInput } from '../../api/common';
import { requireFound } from '../../errors';
import { companySchema, type Company } from '../../model/company';
import { emailSchema } from '../../model/user';
import type { Database } from '../../repositories/database';

const inputSchema = companySchema
  .pick({ erpCompanyCode: true })
  .extend({ adminEmail: emailSchema });

/**
 * For the server's operator only. Companies share the server's Flexi credentials, so an
 * administrator who could choose the code could write to another company's payroll.
 */
export async function setErpCompanyCode(
  database: Database,
  adminEmail: string,
  erpCompanyCode: string | null,
): Promise<Company> {
  const input = parseInput(inputSchema, { adminEmail, erpCompanyCode });
  const credentials = await database.auth.findCredentials(input.adminEmail);
  const { companyId } = requireFound(credentials, 'user', input.adminEmail).user;
  return database.getRepositories(companyId).runInTransaction(async ({ company }) => {
    await company.lock();
    const updatedCompany = { ...(await company.get()), erpCompanyCode: input.erpCompanyCode };
    await company.save(updatedCompany);
    return updatedCompany;
  });
}
