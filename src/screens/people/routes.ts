import type { Route } from '../../navigation/route';
import { AccountFormScreen } from './AccountFormScreen';
import { AccountsScreen } from './AccountsScreen';
import { ArchivedEmployeesScreen } from './ArchivedEmployeesScreen';
import { ChipEnrolmentScreen } from './ChipEnrolmentScreen';
import { ChipsScreen } from './ChipsScreen';
import { EmployeeFormScreen } from './EmployeeFormScreen';
import { EmployeesScreen } from './EmployeesScreen';

export const peopleRoutes: Route[] = [
  { name: 'Employees', component: EmployeesScreen, audiences: ['admin'] },
  { name: 'ArchivedEmployees', component: ArchivedEmployeesScreen, audiences: ['admin'] },
  { name: 'EmployeeForm', component: EmployeeFormScreen, audiences: ['admin'] },
  { name: 'Chips', component: ChipsScreen, audiences: ['admin'] },
  { name: 'ChipEnrolment', component: ChipEnrolmentScreen, audiences: ['admin'] },
  { name: 'Accounts', component: AccountsScreen, audiences: ['admin'] },
  { name: 'AccountForm', component: AccountFormScreen, audiences: ['admin'] },
];
