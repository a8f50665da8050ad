import { createTestCompany } from '../../testing/test-company';
import { setErpCompanyCode } from './erp-company-code';

test.each(['strojirny_s_r_o_', null])('stores erpCompanyCode %s', async erpCompanyCode => {
  const { database, admin, repositories } = await createTestCompany();

  await setErpCompanyCode(database, admin.email.toUpperCase(), erpCompanyCode);

  expect(await repositories.company.get()).toMatchObject({ erpCompanyCode });
});

test('names an e-mail that no user has', async () => {
  const { database } = await createTestCompany();

  const result = setErpCompanyCode(database, 'nobody@example.com', 'vltava');

  await expect(result).rejects.toThrow('user "nobody@example.com" does not exist');
});
