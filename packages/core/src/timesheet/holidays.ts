import type { CalendarOverride } from '../model/company';
import { addDays } from './local-time';

export type PublicHolidayKey =
  | 'newYear'
  | 'goodFriday'
  | 'easterMonday'
  | 'labourDay'
  | 'victoryDay'
  | 'cyrilAndMethodius'
  | 'janHus'
  | 'statehoodDay'
  | 'independenceDay'
  | 'freedomDay'
  | 'christmasEve'
  | 'christmasDay'
  | 'stStephen';

interface PublicHoliday {
  date: string;
  key: PublicHolidayKey;
}

/** Gauss's Easter algorithm for the Gregorian calendar, in Lichtenberg's form. */
function getEasterSunday(year: number): string {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const lunarCorrection = 15 + solarCorrection - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonOffset = (19 * metonicYear + lunarCorrection) % 30;
  const fullMoonDay = 21 + moonOffset - Math.floor((moonOffset + metonicYear / 11) / 29);
  const firstSundayDay = 7 - ((year + Math.floor(year / 4) + 2 - solarCorrection) % 7);
  const easterDay = fullMoonDay + 7 - ((fullMoonDay - firstSundayDay) % 7);
  return addDays(`${year}-03-01`, easterDay - 1);
}

/** Returns the Czech public holidays of `year` in date order. */
export function listPublicHolidays(year: number): PublicHoliday[] {
  const easterSunday = getEasterSunday(year);
  return [
    { date: `${year}-01-01`, key: 'newYear' },
    { date: addDays(easterSunday, -2), key: 'goodFriday' },
    { date: addDays(easterSunday, 1), key: 'easterMonday' },
    { date: `${year}-05-01`, key: 'labourDay' },
    { date: `${year}-05-08`, key: 'victoryDay' },
    { date: `${year}-07-05`, key: 'cyrilAndMethodius' },
    { date: `${year}-07-06`, key: 'janHus' },
    { date: `${year}-09-28`, key: 'statehoodDay' },
    { date: `${year}-10-28`, key: 'independenceDay' },
    { date: `${year}-11-17`, key: 'freedomDay' },
    { date: `${year}-12-24`, key: 'christmasEve' },
    { date: `${year}-12-25`, key: 'christmasDay' },
    { date: `${year}-12-26`, key: 'stStephen' },
  ];
}

export function isHoliday(date: string, overrides: readonly CalendarOverride[]): boolean {
  return (
    overrides.find(override => override.date === date)?.isHoliday ??
    listPublicHolidays(Number(date.slice(0, 4))).some(holiday => holiday.date === date)
  );
}
