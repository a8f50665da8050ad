import type { EmployeeView } from '@tapsheet/core/api/employees';
import type { User } from '@tapsheet/core/model/user';

export type PeopleRouteParams = {
  Employees: undefined;
  ArchivedEmployees: undefined;
  EmployeeForm: { employeeId?: string };
  Chips: undefined;
  /** Steps through `employees` in order. */
  ChipEnrolment: { employees: EmployeeView[]; replacedUid?: string };
  Accounts: undefined;
  /** `employeeId` preselects the employee of a new account. */
  AccountForm: { user?: User; employeeId?: string };
};
