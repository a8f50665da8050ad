import type { Employee } from '../../model/employee';
import { foldText } from '../../text';
import type { CompanyContext } from '../context';

/** The company's employees and chips, indexed for matching rows. */
export interface EmployeeIndex {
  findByPersonalNo(personalNo: string): Employee | undefined;
  /** Matches `name` and `personalNo`, ignoring case, diacritics and leading zeros. */
  findSimilar(personalNo: string, name: string): Employee | undefined;
  findChipHolder(uid: string): Employee | undefined;
}

function getSimilarityKey(personalNo: string, name: string): string {
  return foldText(`${personalNo.replace(/^0+/, '')}\n${name}`);
}

export async function loadEmployeeIndex({ repositories }: CompanyContext): Promise<EmployeeIndex> {
  const employees = await repositories.employees.list();
  const chips = await repositories.chips.list();
  const indexEmployees = (getKey: (employee: Employee) => string): Map<string, Employee> =>
    new Map(employees.map(employee => [getKey(employee), employee]));
  const byId = indexEmployees(({ id }) => id);
  const byPersonalNo = indexEmployees(({ personalNo }) => personalNo);
  const bySimilarity = indexEmployees(({ personalNo, name }) => getSimilarityKey(personalNo, name));
  const byChipUid = new Map(
    chips.filter(chip => chip.active).map(chip => [chip.uid, byId.get(chip.employeeId)]),
  );
  return {
    findByPersonalNo: personalNo => byPersonalNo.get(personalNo),
    findSimilar: (personalNo, name) => bySimilarity.get(getSimilarityKey(personalNo, name)),
    findChipHolder: uid => byChipUid.get(uid),
  };
}
