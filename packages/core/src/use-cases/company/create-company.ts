import { z } from 'zod';
import type { Profile } from '../../api/auth';
import type { InterruptionType } from '../../model/catalog';
import { companySchema, DEFAULT_RETENTION_DAYS, type Company } from '../../model/company';
import { DEFAULT_INTERRUPTION_TYPES } from '../../model/default-interruption-types';
import { emailSchema, passwordSchema, type User } from '../../model/user';
import type { Database } from '../../repositories/database';
import { createItemBase } from '../catalogs/catalog-items';
import type { HostServices } from '../context';

type Host = Omit<HostServices, 'exportQueue'>;

export const newCompanySchema = z.object({
  ...companySchema.pick({ name: true, timezone: true, erpCompanyCode: true }).shape,
  adminEmail: emailSchema,
  adminPassword: passwordSchema,
});
type NewCompany = z.infer<typeof newCompanySchema>;

export function buildCompany(
  host: Host,
  settings: Pick<Company, 'name' | 'timezone' | 'erpCompanyCode'>,
): Company {
  return {
    id: host.createId(),
    ...settings,
    trackingStartDate: null,
    defaultPhotoOn: false,
    defaultGpsOn: false,
    defaultJobRequired: false,
    defaultHasAutomaticBreak: null,
    retentionDays: DEFAULT_RETENTION_DAYS,
    isChecklistHidden: false,
  };
}

export function buildDefaultInterruptionTypes(host: Host): InterruptionType[] {
  return DEFAULT_INTERRUPTION_TYPES.map(template => ({ ...createItemBase(host), ...template }));
}

/** Creates a company with the default interruption types and its first administrator. */
export async function createCompany(
  database: Database,
  host: Host,
  { adminEmail, adminPassword, ...settings }: NewCompany,
): Promise<Profile> {
  const company = buildCompany(host, settings);
  const user: User = {
    id: host.createId(),
    companyId: company.id,
    email: adminEmail,
    name: adminEmail,
    employeeId: null,
    role: 'admin',
    centreIds: [],
    canEdit: true,
    mustChangePassword: false,
    active: true,
  };
  const passwordHash = await host.passwordHasher.hashPassword(adminPassword);

  await database.getRepositories(company.id).runInTransaction(async repositories => {
    await repositories.company.save(company);
    await repositories.interruptionTypes.save(buildDefaultInterruptionTypes(host));
    await repositories.users.insert(user, passwordHash);
  });
  return { company, user };
}
