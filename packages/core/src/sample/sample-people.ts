export const SAMPLE_CENTRES = { VYR: 'Výroba', SKL: 'Sklad', KAN: 'Kancelář' };
export type SampleCentreCode = keyof typeof SAMPLE_CENTRES;

export interface SamplePerson {
  name: string;
  centreCode: SampleCentreCode;
  hourlyRate: number;
  dailyFundHours?: number;
  /** The usual local hour of arrival. */
  startHour: number;
  /** Punches on a phone, with positions, and has no chip. */
  isMobile?: boolean;
}

export const SAMPLE_NAMES = {
  admin: 'Hana Králová',
  supervisor: 'Petr Svoboda',
  employee: 'Jana Nováková',
  onHoliday: 'Lucie Černá',
  onSickLeave: 'Tomáš Dvořák',
  requester: 'Karel Říha',
  missingDeparture: 'Martin Beneš',
  fieldWorker: 'David Marek',
};

export const SAMPLE_PEOPLE: SamplePerson[] = [
  { name: SAMPLE_NAMES.employee, centreCode: 'VYR', hourlyRate: 250, startHour: 7 },
  { name: SAMPLE_NAMES.supervisor, centreCode: 'VYR', hourlyRate: 340, startHour: 6 },
  { name: SAMPLE_NAMES.admin, centreCode: 'KAN', hourlyRate: 360, startHour: 8 },
  { name: SAMPLE_NAMES.missingDeparture, centreCode: 'VYR', hourlyRate: 245, startHour: 6 },
  { name: SAMPLE_NAMES.onHoliday, centreCode: 'VYR', hourlyRate: 228, startHour: 6 },
  { name: SAMPLE_NAMES.onSickLeave, centreCode: 'VYR', hourlyRate: 262, startHour: 6 },
  { name: SAMPLE_NAMES.requester, centreCode: 'VYR', hourlyRate: 255, startHour: 6 },
  { name: 'Eva Horáková', centreCode: 'VYR', hourlyRate: 232, startHour: 6 },
  { name: 'Jiří Procházka', centreCode: 'VYR', hourlyRate: 270, startHour: 7 },
  { name: 'Pavel Kučera', centreCode: 'VYR', hourlyRate: 248, startHour: 14 },
  { name: 'Oleksandr Kovalenko', centreCode: 'VYR', hourlyRate: 240, startHour: 14 },
  { name: 'Radek Veselý', centreCode: 'VYR', hourlyRate: 275, startHour: 22 },
  { name: 'Milan Pokorný', centreCode: 'VYR', hourlyRate: 275, startHour: 22 },
  {
    name: SAMPLE_NAMES.fieldWorker,
    centreCode: 'VYR',
    hourlyRate: 295,
    startHour: 7,
    isMobile: true,
  },
  { name: 'Šimon Žďárský', centreCode: 'SKL', hourlyRate: 187.5, startHour: 6 },
  { name: 'Alena Šimková', centreCode: 'SKL', hourlyRate: 205, startHour: 6 },
  { name: 'Ondřej Chalupa', centreCode: 'SKL', hourlyRate: 198, startHour: 9, dailyFundHours: 5 },
  { name: 'Zdeněk Růžička', centreCode: 'SKL', hourlyRate: 215, startHour: 7 },
  { name: 'Ľubica Křížová', centreCode: 'SKL', hourlyRate: 210, startHour: 7 },
  { name: 'Vojtěch Hájek', centreCode: 'SKL', hourlyRate: 202, startHour: 10 },
  { name: 'Marie Anna Schwarzová-Doležalová', centreCode: 'KAN', hourlyRate: 320, startHour: 8 },
  { name: 'Tereza Fialová', centreCode: 'KAN', hourlyRate: 265, startHour: 8, dailyFundHours: 4 },
  { name: 'Michal Sedláček', centreCode: 'KAN', hourlyRate: 380, startHour: 8, isMobile: true },
  { name: 'Barbora Zemanová', centreCode: 'KAN', hourlyRate: 290, startHour: 7 },
  { name: 'Filip Urban', centreCode: 'KAN', hourlyRate: 350, startHour: 9 },
];

export const SAMPLE_JOBS = [
  { code: 'Z-2041', name: 'Rám dopravníku' },
  { code: 'Z-2044', name: 'Převodové skříně' },
  { code: 'Z-2050', name: 'Zábradlí lávky Týn' },
  { code: 'Z-2053', name: 'Hřídele čerpadel' },
  { code: 'S-117', name: 'Servis lisu Písek' },
];
