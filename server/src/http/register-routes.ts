import type { Database } from '@tapsheet/core/repositories/database';
import type { HostServices } from '@tapsheet/core/use-cases/context';
import type { SessionService } from '../auth/session-service';
import type { HttpApp } from './http-app';
import { registerAbsenceRoutes } from './routes/absence-routes';
import { registerApprovalRoutes } from './routes/approval-routes';
import { registerAttendanceRoutes } from './routes/attendance-routes';
import { registerAuthRoutes } from './routes/auth-routes';
import { registerCalendarRoutes } from './routes/calendar-routes';
import { registerCatalogRoutes } from './routes/catalog-routes';
import { registerChipRoutes } from './routes/chip-routes';
import { registerCompanyRoutes } from './routes/company-routes';
import { registerDeviceRoutes } from './routes/device-routes';
import { registerEmployeeRoutes } from './routes/employee-routes';
import { registerFileRoutes } from './routes/file-routes';
import { registerPayrollRoutes } from './routes/payroll-routes';
import { registerPhotoRoutes } from './routes/photo-routes';
import { registerPunchRoutes } from './routes/punch-routes';
import { registerSupervisionRoutes } from './routes/supervision-routes';
import { registerSyncRoutes } from './routes/sync-routes';
import { registerSystemRoutes } from './routes/system-routes';
import { registerUserRoutes } from './routes/user-routes';

export function registerRoutes(
  app: HttpApp,
  database: Database,
  host: HostServices,
  sessions: SessionService,
): void {
  registerAbsenceRoutes(app);
  registerApprovalRoutes(app);
  registerAttendanceRoutes(app);
  registerAuthRoutes(app, database, host, sessions);
  registerCalendarRoutes(app);
  registerCatalogRoutes(app);
  registerChipRoutes(app);
  registerCompanyRoutes(app);
  registerDeviceRoutes(app, sessions);
  registerEmployeeRoutes(app);
  registerFileRoutes(app);
  registerPayrollRoutes(app);
  registerPhotoRoutes(app);
  registerPunchRoutes(app);
  registerSupervisionRoutes(app);
  registerSyncRoutes(app);
  registerSystemRoutes(app, database);
  registerUserRoutes(app);
}
