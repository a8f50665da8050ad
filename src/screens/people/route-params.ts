export type PeopleRouteParams = {
  Employees: undefined;
  EmployeeForm: { employeeId?: string };
  Chips: undefined;
  Accounts: undefined;
};
