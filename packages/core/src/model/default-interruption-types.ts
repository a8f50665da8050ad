import { BREAK_CODE, TOIL_CODE, type InterruptionType } from './catalog';

type InterruptionTypeTemplate = Omit<InterruptionType, 'id' | 'updatedAt'>;

export const UNPAID_TYPE = {
  active: true,
  deleted: false,
  paid: false,
  countsAsWork: false,
  isExcused: false,
  flexiCode: null,
  moneyS3Type: null,
};

/** The interruption types of a new company, in the order in which screens offer them. */
export const DEFAULT_INTERRUPTION_TYPES = [
  { ...UNPAID_TYPE, code: BREAK_CODE, name: 'Přestávka' },
  { ...UNPAID_TYPE, code: 'DOCTOR', name: 'Lékař', paid: true, moneyS3Type: 1 },
  { ...UNPAID_TYPE, code: 'TRIP', name: 'Služební cesta', paid: true, countsAsWork: true },
  { ...UNPAID_TYPE, code: 'HOLIDAY', name: 'Dovolená', paid: true, moneyS3Type: 0 },
  { ...UNPAID_TYPE, code: TOIL_CODE, name: 'Náhradní volno' },
  {
    ...UNPAID_TYPE,
    code: 'SICK',
    name: 'Nemoc',
    isExcused: true,
    flexiCode: 'NEMOC',
    moneyS3Type: 4,
  },
] as const satisfies readonly InterruptionTypeTemplate[];

export type DefaultInterruptionCode = (typeof DEFAULT_INTERRUPTION_TYPES)[number]['code'];
