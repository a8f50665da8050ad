import { parseArgs } from 'node:util';
import { setErpCompanyCode } from '@tapsheet/core/use-cases/payroll/erp-company-code';
import { runCommand } from './run-command';
import { runWithDatabase } from './run-with-database';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'admin-email': { type: 'string' },
      'erp-company-code': { type: 'string' },
      clear: { type: 'boolean', default: false },
    },
  });
  const { 'admin-email': adminEmail, 'erp-company-code': code = null, clear } = values;
  if (!adminEmail || clear === (code !== null)) {
    throw new Error('--admin-email and exactly one of --erp-company-code and --clear are required');
  }

  await runWithDatabase(async database => {
    const { name, erpCompanyCode } = await setErpCompanyCode(database, adminEmail, code);
    console.log(`Set erpCompanyCode of "${name}" to ${JSON.stringify(erpCompanyCode)}.`);
  });
});
