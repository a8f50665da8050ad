import { range } from 'es-toolkit';
import { buildEmployee } from '../../testing/entity-builders';
import { createTestCompany } from '../../testing/test-company';
import { mapMonthInputs } from './month-sheets';

const employees = range(600).map(index => buildEmployee({ name: String(index) }));

test('keeps the order of employees across batches', async () => {
  const { adminContext } = await createTestCompany();

  const indexes = await mapMonthInputs(adminContext, employees, '2026-06', ({ employee }) =>
    Number(employee.name),
  );

  expect(indexes).toEqual(range(600));
});

test('rejects only after the other batches have ended when one batch fails', async () => {
  const { adminContext } = await createTestCompany();
  const mappedNames = [];

  const result = mapMonthInputs(adminContext, employees, '2026-06', ({ employee }) => {
    if (employee.name === '0') {
      throw new Error('first batch failed');
    }
    mappedNames.push(employee.name);
  });

  await expect(result).rejects.toThrow('first batch failed');
  expect(mappedNames).toContain('599');
});
