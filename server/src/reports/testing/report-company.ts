import { createTestCompany } from '@tapsheet/core/testing/test-company';
import { createMonthReportFile } from '../report-files';

/**
 * Creates a company whose one employee has every kind of time in July 2026, a month in which
 * Monday the 6th is a public holiday. The clock is at 3 August.
 */
export async function createReportCompany() {
  const company = await createTestCompany({ now: '2026-08-03T09:00:00+02:00' });
  const { DOCTOR, HOLIDAY, SICK, TRIP } = company.types;
  const centre = await company.addCentre({ code: 'VÝR/1', name: 'Výroba' });
  const job = await company.addJob({ code: 'Z-1', name: 'Rám' });
  const employee = await company.addEmployee({
    personalNo: '0042',
    centreId: centre.id,
    term: { hasOvernightShifts: true },
  });
  const employeeId = employee.id;
  const addRecord = (dayAndTime, type, fields = {}) =>
    company.addRecord({ employeeId, type, at: `2026-07-${dayAndTime}:00+02:00`, ...fields });
  const addAbsence = (type, startDate, endDate, isHalfDay = false) =>
    company.addAbsence({ employeeId, interruptionTypeId: type.id, startDate, endDate, isHalfDay });

  await addAbsence(SICK, '2026-06-22', '2026-06-30');
  await addAbsence(SICK, '2026-07-01', '2026-07-03');
  await company.addShift(employeeId, '2026-07-06', '08:00', '12:00');
  await addRecord('07T08:00', 'arrival', { jobId: job.id });
  await addRecord('07T10:00', 'interruptionStart', { interruptionTypeId: DOCTOR.id });
  await addRecord('07T11:20', 'interruptionEnd');
  await addRecord('07T16:00', 'departure');
  await company.addShift(employeeId, '2026-07-08', '08:00', '12:00');
  await addAbsence(HOLIDAY, '2026-07-08', '2026-07-08', true);
  await addAbsence(TRIP, '2026-07-09', '2026-07-09');
  await addRecord('10T22:00', 'arrival');
  await addRecord('11T06:00', 'departure');
  await addAbsence(HOLIDAY, '2026-07-30', '2026-08-07');

  return {
    ...company,
    centre,
    employee,
    createFile: async (format, query = {}) => {
      const file = await createMonthReportFile(company.adminContext, '2026-07', {
        format,
        language: 'cs',
        ...query,
      });
      return { ...file, bytes: Buffer.from(file.bytes) };
    },
  };
}
