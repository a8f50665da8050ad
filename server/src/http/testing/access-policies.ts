// The expected status by caller. `employee` owns the data that a request names, `colleague` works
// in the same centre, and the terminal serves that centre.

export const ADMIN_ONLY = {
  anonymous: 401,
  terminal: 403,
  colleague: 403,
  employee: 403,
  otherCentreSupervisor: 403,
  readOnlySupervisor: 403,
  otherCompanyAdmin: 404,
  supervisor: 403,
  admin: 'allowed',
};

/** Returns `policy` with `callers` allowed too. */
export function allowCallers(policy, ...callers) {
  return { ...policy, ...Object.fromEntries(callers.map(caller => [caller, 'allowed'])) };
}

export const EDITORS = allowCallers(ADMIN_ONLY, 'supervisor');
export const READERS = allowCallers(EDITORS, 'readOnlySupervisor', 'employee');
export const MANAGERS = allowCallers(EDITORS, 'readOnlySupervisor', 'otherCentreSupervisor');
export const USERS = allowCallers(MANAGERS, 'colleague', 'employee');

// These are for requests that name no id, and therefore act on the caller's own company.
export const ANY_ADMIN = allowCallers(ADMIN_ONLY, 'otherCompanyAdmin');
export const ANY_MANAGER = allowCallers(MANAGERS, 'otherCompanyAdmin');
export const ANY_USER = allowCallers(USERS, 'otherCompanyAdmin');
export const ANY_SESSION = allowCallers(ANY_USER, 'terminal');
export const PUBLIC = allowCallers(ANY_SESSION, 'anonymous');
