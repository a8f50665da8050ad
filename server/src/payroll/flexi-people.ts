import { formatExportError } from '@tapsheet/core/model/export-error';
import { getMonthDateRange } from '@tapsheet/core/timesheet/local-time';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { FlexiHttp } from './flexi-http';
import { flexiDateSchema } from './flexi-values';

/** The two relation fields that tie a row to a person and their employment. */
export interface PersonFields {
  osoba: string;
  pracPom: string;
}

type PersonMatcher = (personalNo: string) => PersonFields | { exportError: string };

const personSchema = z.object({ id: z.string(), osbCis: z.string() });

const employmentSchema = z.object({
  id: z.string(),
  // An included relation is an array of one row, and an empty one is a string.
  osoba: z.union([z.tuple([z.object({ id: z.string() })]).transform(([{ id }]) => id), z.string()]),
  hlavni: z.stringbool().default(false),
  zacatek: flexiDateSchema,
  konecPomeru: flexiDateSchema,
});

export async function loadPersonMatcher(http: FlexiHttp, month: string): Promise<PersonMatcher> {
  const { startDate, endDate } = getMonthDateRange(month);
  const people = await http.listRows({
    evidence: 'osoba-hlavicka',
    parameters: { detail: 'custom:id,osbCis' },
    rowSchema: personSchema,
  });
  const employments = await http.listRows({
    evidence: 'pracovni-pomer-hlavicka',
    parameters: {
      detail: 'custom:id,osoba(id),hlavni,zacatek,konecPomeru',
      includes: '/pracovni-pomer-hlavicka/osoba',
    },
    rowSchema: employmentSchema,
  });
  const peopleByPersonalNo = new Map(Object.entries(groupBy(people, person => person.osbCis)));
  const employmentsByPersonId = groupBy(
    employments.filter(row => row.zacatek <= endDate && (row.konecPomeru || endDate) >= startDate),
    employment => employment.osoba,
  );

  return personalNo => {
    const matches = peopleByPersonalNo.get(personalNo) ?? [];
    const [person] = matches;
    if (!person || matches.length > 1) {
      const code = person ? 'duplicatePersonalNo' : 'unknownPersonalNo';
      const message = `osoba-hlavicka has ${matches.length} rows with osbCis "${personalNo}"`;
      return { exportError: formatExportError(code, message) };
    }
    const candidates = employmentsByPersonId[person.id] ?? [];
    const employment = candidates.find(candidate => candidate.hlavni) ?? candidates[0];
    if (!employment) {
      const message = `osbCis "${personalNo}" has no pracovni-pomer-hlavicka in ${month}`;
      return { exportError: formatExportError('noEmployment', message) };
    }
    return { osoba: person.id, pracPom: employment.id };
  };
}
