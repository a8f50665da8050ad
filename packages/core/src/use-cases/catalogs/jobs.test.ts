import { createTestCompany } from '../../testing/test-company';
import { createJob, deleteJob, updateJob } from './jobs';

test('creates a job for all centres by default', async () => {
  const { adminContext } = await createTestCompany();

  const job = await createJob(adminContext, { code: 'Z-1', name: 'Převodovka' });

  expect(job).toMatchObject({ centreId: null, active: true });
});

test('refuses to move a job to a deleted centre', async () => {
  const company = await createTestCompany();
  const job = await company.addJob();
  const centre = await company.addCentre({ active: false, deleted: true });

  const result = updateJob(company.adminContext, job.id, { centreId: centre.id });

  await expect(result).rejects.toMatchObject({ code: 'notFound' });
});

test('deactivates a job with records on delete', async () => {
  const company = await createTestCompany();
  const job = await company.addJob();
  const employee = await company.addEmployee();
  await company.addRecord({ employeeId: employee.id, jobId: job.id });

  const result = await deleteJob(company.adminContext, job.id);

  expect(result).toMatchObject({ active: false, deleted: false });
});
