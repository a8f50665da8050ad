import { parseArgs } from 'node:util';
import { parseInput } from '@tapsheet/core/api/common';
import { createCompany, newCompanySchema } from '@tapsheet/core/use-cases/company/create-company';
import { systemServices } from '../system-services';
import { readAdminPassword } from './read-password';
import { runCommand } from './run-command';
import { runWithDatabase } from './run-with-database';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      timezone: { type: 'string', default: 'Europe/Prague' },
      'erp-company-code': { type: 'string' },
      'admin-email': { type: 'string' },
    },
  });
  if (!values.name || !values['admin-email']) {
    throw new Error('--name and --admin-email are required');
  }

  await runWithDatabase(async database => {
    const newCompany = parseInput(newCompanySchema, {
      name: values.name,
      timezone: values.timezone,
      erpCompanyCode: values['erp-company-code'] ?? null,
      adminEmail: values['admin-email'],
      adminPassword: await readAdminPassword(),
    });
    const { company, user } = await createCompany(database, systemServices, newCompany);
    console.log(
      `Created company "${company.name}" (${company.id}) with administrator ${user.email}.`,
    );
  });
});
