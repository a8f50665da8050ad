import { groupChipEntries } from './chip-entries';

const holder = { id: 'holder', archived: false };
const newcomer = { id: 'newcomer', archived: false };
const chip = { uid: '04A1B2', employeeId: 'holder', active: true };

test('lists employees without a chip first', () => {
  const { all } = groupChipEntries([holder, newcomer], [chip]);

  expect(all).toEqual([{ employee: newcomer }, { employee: holder, chip }]);
});

test('counts an employee whose only chip is inactive as missing one', () => {
  const { missing } = groupChipEntries([holder], [{ ...chip, active: false }]);

  expect(missing).toEqual([{ employee: holder }]);
});

test('does not count an archived employee as missing a chip', () => {
  const { missing } = groupChipEntries([{ ...newcomer, archived: true }], []);

  expect(missing).toEqual([]);
});
