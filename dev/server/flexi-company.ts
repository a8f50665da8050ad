import { omitBy } from 'es-toolkit';

/** A relation holds an id or `code:<code>`. `externalId` is the `ext:` identifier, if any. */
export type StoredRow = { id: string } & Record<string, string>;

export const EVIDENCES = [
  'osoba-hlavicka',
  'pracovni-pomer-hlavicka',
  'prace-mesic',
  'nepritomnost',
  'mzdova-slozka',
] as const;
export type Evidence = (typeof EVIDENCES)[number];

const HOURLY_WAGE = 'code:HODINOVÁ MZDA';
const ABSENCE_CODES = ['code:NEMOC', 'code:DOVOLENÁ', 'code:OČR', 'code:NEPLACENÉ VOLNO'];

/** The fields that the stand-in accepts. Flexi has more. */
const FIELDS_BY_EVIDENCE: Partial<Record<Evidence, { required: string[]; optional: string[] }>> = {
  'prace-mesic': {
    required: ['osoba', 'pracPom'],
    optional: ['rok', 'mesic', 'hodin', 'poznam', 'stredisko', 'zakazka'],
  },
  nepritomnost: {
    required: ['platiOd', 'cisMzdSloz', 'pracPom'],
    optional: ['platiDo', 'hodin1Den', 'hodinXDen', 'poznam', 'osoba'],
  },
  'mzdova-slozka': { required: ['zmenaCasu'], optional: ['hodiny', 'castMzd', 'zmenaCastMzd'] },
};

/** Answered with status 400. `message` is in Czech, as Flexi's are. */
export class FlexiRefusal extends Error {}

export interface FlexiCompany {
  listRows(evidence: Evidence): StoredRow[];
  /** Adds a row as a user of Flexi would, without an external id. */
  addRow(evidence: Evidence, fields: Record<string, string>): StoredRow;
  /** Adds a person with a main employment. */
  addPerson(personalNo: string, employmentFields?: Record<string, string>): StoredRow;
  /** Gives each main employment its hourly wage component, as Flexi does for each month. */
  prepareMonth(rok: string, mesic: string): void;
  /** Applies all rows or, when it throws `FlexiRefusal`, none. */
  importRows(evidence: Evidence, rows: StoredRow[], checkRow: (row: StoredRow) => void): void;
}

function validateRow(evidence: Evidence, writtenFields: string[], row: StoredRow): void {
  const { required = [], optional = [] } = FIELDS_BY_EVIDENCE[evidence] ?? {};
  const unknownField = writtenFields.find(field => ![...required, ...optional].includes(field));
  if (unknownField) {
    throw new FlexiRefusal(`Do pole '${unknownField}' nelze zapisovat.`);
  }
  const missingField = required.find(field => !row[field]);
  if (missingField) {
    throw new FlexiRefusal(`Pole '${missingField}' musí být vyplněno.`);
  }
  if (evidence === 'nepritomnost' && !ABSENCE_CODES.includes(row.cisMzdSloz ?? '')) {
    throw new FlexiRefusal(`Záznam '${row.cisMzdSloz}' nebyl v číselníku mzdových složek nalezen.`);
  }
}

export function createFlexiCompany(): FlexiCompany {
  const rowsByEvidence = new Map<Evidence, StoredRow[]>(EVIDENCES.map(name => [name, []]));
  const listRows = (evidence: Evidence): StoredRow[] => rowsByEvidence.get(evidence) ?? [];
  let lastId = 0;
  const createId = (): string => String(++lastId);

  function addRow(evidence: Evidence, fields: Record<string, string>): StoredRow {
    const row = { ...fields, id: createId() };
    listRows(evidence).push(row);
    return row;
  }

  function importRow(
    evidence: Evidence,
    rowsByKey: Map<string, StoredRow>,
    { id, '@action': action, ...input }: StoredRow,
  ): StoredRow {
    const storedRow = rowsByKey.get(id);
    if (!storedRow && (action === 'delete' || !id.startsWith('ext:'))) {
      throw new FlexiRefusal(`Záznam '${id}' nebyl v datovém zdroji nalezen.`);
    }
    const fields = omitBy(input, (_value, name) => String(name).includes('@'));
    const row = Object.assign({ ...(storedRow ?? { id: createId(), externalId: id }) }, fields);
    if (action === 'delete') {
      rowsByKey.delete(id);
    } else {
      validateRow(evidence, Object.keys(fields), row);
      rowsByKey.set(id, row);
    }
    return row;
  }

  return {
    listRows,
    addRow,
    addPerson: (osbCis, employmentFields) => {
      const person = addRow('osoba-hlavicka', { osbCis });
      const employment = { osoba: person.id, hlavni: 'true', zacatek: '2021-03-01' };
      addRow('pracovni-pomer-hlavicka', { ...employment, ...employmentFields });
      return person;
    },
    prepareMonth: (rok, mesic) => {
      const components = listRows('mzdova-slozka').filter(
        row => row.rok === rok && row.mesic === mesic,
      );
      const preparedIds = new Set(components.map(component => component.pracPom));
      for (const { id, osoba = '', hlavni } of listRows('pracovni-pomer-hlavicka')) {
        if (hlavni === 'true' && !preparedIds.has(id)) {
          addRow('mzdova-slozka', { osoba, pracPom: id, rok, mesic, cisMzdSloz: HOURLY_WAGE });
        }
      }
    },
    importRows: (evidence, rows, checkRow) => {
      const rowsByKey = new Map(listRows(evidence).map(row => [row.externalId ?? row.id, row]));
      rows.forEach(row => checkRow(importRow(evidence, rowsByKey, row)));
      rowsByEvidence.set(evidence, [...rowsByKey.values()]);
    },
  };
}
