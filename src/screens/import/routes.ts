import type { Route } from '../../navigation/route';
import { EmployeeImportScreen } from './EmployeeImportScreen';

export const importRoutes: Route[] = [
  { name: 'EmployeeImport', component: EmployeeImportScreen, audiences: ['admin'] },
];
