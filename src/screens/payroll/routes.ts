import type { Route } from '../../navigation/route';
import { PayrollExportScreen } from './PayrollExportScreen';

export const payrollRoutes: Route[] = [
  { name: 'PayrollExport', component: PayrollExportScreen, audiences: ['admin'] },
];
