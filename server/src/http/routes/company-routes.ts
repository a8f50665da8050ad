import { companyChangesSchema, companyOverviewSchema } from '@tapsheet/core/api/company';
import { companySchema } from '@tapsheet/core/model/company';
import { getCompanyOverview } from '@tapsheet/core/use-cases/company/company-overview';
import { getCompany, updateCompany } from '@tapsheet/core/use-cases/company/company-settings';
import type { HttpApp } from '../http-app';

export function registerCompanyRoutes(app: HttpApp): void {
  app.get('/company', { schema: { response: { 200: companySchema } } }, ({ context }) =>
    getCompany(context),
  );

  app.patch(
    '/company',
    { schema: { body: companyChangesSchema, response: { 200: companySchema } } },
    ({ context, body }) => updateCompany(context, body),
  );

  app.get(
    '/company/overview',
    { schema: { response: { 200: companyOverviewSchema } } },
    ({ context }) => getCompanyOverview(context),
  );
}
