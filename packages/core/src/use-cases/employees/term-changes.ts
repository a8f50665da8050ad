import { isEqual, pick, uniq } from 'es-toolkit';
import { termValuesSchema, type TermValues } from '../../api/employees';
import { getTermOnDate, type Employee, type EmploymentTerm } from '../../model/employee';

/** Stands for the start of an employment that has no `employedFrom`. */
const EARLIEST_DATE = '1950-01-01';
const TERM_FIELDS = termValuesSchema.keyof().options;

export function getEmploymentStart(employedFrom: string | null): string {
  return employedFrom ?? EARLIEST_DATE;
}

/** Returns the term values that `fields` defines, with `workWeekdays` ascending and unique. */
export function pickTermValues(fields: Partial<TermValues>): Partial<TermValues> {
  const definedFields = TERM_FIELDS.filter(field => fields[field] !== undefined);
  const workWeekdays = uniq(fields.workWeekdays ?? []).sort();
  return pick({ ...fields, workWeekdays }, definedFields);
}

/** Returns the fields that `values` defines with another value than `term` has. */
export function listChangedTermFields(
  term: TermValues,
  values: Partial<TermValues>,
): (keyof TermValues)[] {
  return TERM_FIELDS.filter(
    field => values[field] !== undefined && !isEqual(values[field], term[field]),
  );
}

/** Applies each of `changes` to `laterTerms`, up to the first one that changes the same field. */
function propagateChanges(
  previousTerm: EmploymentTerm,
  [term, ...laterTerms]: EmploymentTerm[],
  changes: Partial<TermValues>,
): EmploymentTerm[] {
  if (!term) {
    return [];
  }
  const nextChanges = { ...changes, ...pick(term, listChangedTermFields(previousTerm, term)) };
  return [{ ...term, ...nextChanges }, ...propagateChanges(term, laterTerms, nextChanges)];
}

function removeRepeatedTerms([firstTerm, ...laterTerms]: Employee['terms']): Employee['terms'] {
  const changedTerms = laterTerms.filter(
    (term, index) => listChangedTermFields(laterTerms[index - 1] ?? firstTerm, term).length > 0,
  );
  return [firstTerm, ...changedTerms];
}

/** Returns the terms with `changes` in force from `validFrom`. Earlier days keep their values. */
export function applyTermChanges(
  { terms, employedFrom }: Pick<Employee, 'terms' | 'employedFrom'>,
  changes: Partial<TermValues>,
  validFrom: string,
): Employee['terms'] {
  const replacedTerm = getTermOnDate(terms, validFrom);
  if (listChangedTermFields(replacedTerm, changes).length === 0) {
    return terms;
  }
  const [firstTerm, ...otherTerms] = terms;
  const changedTerms: Employee['terms'] = [
    { ...replacedTerm, ...changes, validFrom },
    ...propagateChanges(
      replacedTerm,
      otherTerms.filter(term => term.validFrom > validFrom),
      changes,
    ),
  ];

  // The first term also covers the employed days before its own `validFrom`.
  const firstDate =
    firstTerm.validFrom < validFrom ? firstTerm.validFrom : getEmploymentStart(employedFrom);
  if (validFrom <= firstDate) {
    return removeRepeatedTerms(changedTerms);
  }
  return removeRepeatedTerms([
    { ...firstTerm, validFrom: firstDate },
    ...otherTerms.filter(term => term.validFrom < validFrom),
    ...changedTerms,
  ]);
}
