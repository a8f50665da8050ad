import { keyBy } from 'es-toolkit';
import { FlexiRefusal, type Evidence, type FlexiCompany, type StoredRow } from './flexi-company';

const DEFAULT_LIMIT = '20';
const DATE_FIELDS = ['platiOd', 'platiDo', 'zacatek', 'konecPomeru'];
const DECIMAL_FIELDS = ['hodin', 'hodin1Den', 'hodiny', 'castMzd'];
const CONDITION_PATTERN = /^(\w+) *(=|<=|>=) *'?([^']*)'?$/;

export interface ListParameters {
  detail?: string;
  includes?: string;
  limit?: string;
}

interface Condition {
  field: string;
  operator: string;
  value: string;
}

function parseFilter(filter: string | undefined): Condition[] {
  return (filter?.split(' and ') ?? []).map(text => {
    const [, field, operator, value = ''] = CONDITION_PATTERN.exec(text) ?? [];
    if (!field || !operator) {
      throw new FlexiRefusal(`Filtr '${text}' není platný.`);
    }
    return { field, operator, value };
  });
}

function matchCondition(row: StoredRow, { field, operator, value }: Condition): boolean {
  const actual = row[field] ?? '';
  if (operator === '=') {
    return actual === value;
  }
  return operator === '<=' ? actual <= value : actual >= value;
}

function formatValue(field: string, value = ''): string {
  if (DECIMAL_FIELDS.includes(field)) {
    return Number.isInteger(Number(value)) ? Number(value).toFixed(1) : value;
  }
  return DATE_FIELDS.includes(field) && value ? `${value}+01:00` : value;
}

function formatRow(row: StoredRow, fieldList: string): Record<string, unknown> {
  const fields = fieldList.split(',').filter(field => /^\w+$/.test(field));
  return {
    id: row.id,
    ...(row.externalId && { 'external-ids': [row.externalId] }),
    ...Object.fromEntries(fields.map(field => [field, formatValue(field, row[field])])),
  };
}

/** Answers a listing as Flexi does: 20 rows by default, only the fields asked for, all strings. */
export function listFlexiRows(
  company: FlexiCompany,
  evidence: Evidence,
  filter: string | undefined,
  { detail = 'id', includes, limit = DEFAULT_LIMIT }: ListParameters,
): object[] {
  const conditions = parseFilter(filter);
  const { rok, mesic } = keyBy(conditions, condition => condition.field);
  if (evidence === 'mzdova-slozka' && rok && mesic) {
    company.prepareMonth(rok.value, mesic.value);
  }
  const fieldList = detail.replace(/^custom:|\(.*?\)/g, '');
  const [, personFieldList = 'id'] = /osoba\((.*?)\)/.exec(detail) ?? [];
  const peopleById = keyBy(company.listRows('osoba-hlavicka'), person => person.id);
  return company
    .listRows(evidence)
    .filter(row => conditions.every(condition => matchCondition(row, condition)))
    .slice(0, Number(limit) || undefined)
    .map(row => {
      const person = includes === `/${evidence}/osoba` && peopleById[row.osoba ?? ''];
      return {
        ...formatRow(row, fieldList),
        ...(person && { osoba: [formatRow(person, personFieldList)] }),
      };
    });
}
