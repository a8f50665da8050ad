import { mapValues } from 'es-toolkit';
import { requireFound } from '../errors';
import type { Centre, Job } from '../model/catalog';
import type { Chip } from '../model/chip';
import type { Employee, EmploymentTerm } from '../model/employee';
import { createItemBase } from '../use-cases/catalogs/catalog-items';
import { getNowInstant, type CompanyContext } from '../use-cases/context';
import {
  SAMPLE_CENTRES,
  SAMPLE_JOBS,
  SAMPLE_PEOPLE,
  type SampleCentreCode,
  type SamplePerson,
} from './sample-people';

const EMPLOYED_FROM = '2021-03-01';
const NIGHT_START_HOUR = 22;
const FIRST_CHIP_NUMBER = 0x04a1b2;

export interface StaffMember {
  person: SamplePerson;
  employee: Employee;
}

export interface SampleStaff {
  jobs: Job[];
  members: StaffMember[];
}

export interface NewSampleStaff extends SampleStaff {
  centres: Record<SampleCentreCode, Centre>;
}

function getPersonalNo(personIndex: number): string {
  return String(101 + personIndex).padStart(5, '0');
}

function buildEmployee(
  context: CompanyContext,
  person: SamplePerson,
  index: number,
  centreId: string,
): Employee {
  const term: EmploymentTerm = {
    validFrom: EMPLOYED_FROM,
    centreId,
    hourlyRate: person.hourlyRate,
    dailyFundHours: person.dailyFundHours ?? 8,
    workWeekdays: [1, 2, 3, 4, 5],
    hasOvernightShifts: person.startHour >= NIGHT_START_HOUR,
    hasAutomaticBreak: false,
  };
  return {
    id: context.createId(),
    personalNo: getPersonalNo(index),
    name: person.name,
    photoRef: null,
    employedFrom: EMPLOYED_FROM,
    employedUntil: null,
    archivedAt: null,
    terms: [term],
    updatedAt: getNowInstant(context),
  };
}

function buildChip({ employee }: StaffMember, index: number): Chip {
  return {
    uid: (FIRST_CHIP_NUMBER + index).toString(16).toUpperCase().padStart(6, '0'),
    employeeId: employee.id,
    enrolledAt: `${EMPLOYED_FROM}T08:00:00.000Z`,
    active: true,
    updatedAt: employee.updatedAt,
  };
}

export async function addSampleStaff(context: CompanyContext): Promise<NewSampleStaff> {
  const centres = mapValues(SAMPLE_CENTRES, (name, code) => ({
    ...createItemBase(context),
    code,
    name,
  }));
  const jobs = SAMPLE_JOBS.map(job => ({
    ...createItemBase(context),
    ...job,
    centreId: centres.VYR.id,
  }));
  const members = SAMPLE_PEOPLE.map((person, index) => ({
    person,
    employee: buildEmployee(context, person, index, centres[person.centreCode].id),
  }));

  const { repositories } = context;
  await repositories.centres.save(Object.values(centres));
  await repositories.jobs.save(jobs);
  await repositories.employees.save(members.map(member => member.employee));
  await repositories.chips.save(members.filter(member => !member.person.isMobile).map(buildChip));
  return { centres, jobs, members };
}

/** Returns the active jobs, and the sample people that a visitor has not archived or renumbered. */
export async function loadSampleStaff({ repositories }: CompanyContext): Promise<SampleStaff> {
  const employees = await repositories.employees.list();
  const members = SAMPLE_PEOPLE.flatMap((person, index) =>
    employees
      .filter(({ personalNo, archivedAt }) => personalNo === getPersonalNo(index) && !archivedAt)
      .map(employee => ({ person, employee })),
  );
  return {
    jobs: (await repositories.jobs.list()).filter(job => job.active && !job.deleted),
    members,
  };
}

export function getEmployeeId({ members }: SampleStaff, name: string): string {
  const member = members.find(({ person }) => person.name === name);
  return requireFound(member, 'sample person', name).employee.id;
}
