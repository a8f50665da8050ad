import { groupChipEntries } from './chip-entries';

const holder = { id: 'holder', archived: false };
const employeeWithoutChip = { id: 'employeeWithoutChip', archived: false };
const chip = { uid: '04A1B2', employeeId: 'holder', active: true };

test('lists employees without a chip first', () => {
  const { all } = groupChipEntries([holder, employeeWithoutChip], [chip]);

  expect(all).toEqual([{ employee: employeeWithoutChip }, { employee: holder, chip }]);
});

test('counts an employee whose only chip is inactive as missing one', () => {
  const { missing } = groupChipEntries([holder], [{ ...chip, active: false }]);

  expect(missing).toEqual([{ employee: holder }]);
});

test('does not count an archived employee as missing a chip', () => {
  const { missing } = groupChipEntries([{ ...employeeWithoutChip, archived: true }], []);

  expect(missing).toEqual([]);
});
