import type { MonthView, RecordView } from '@tapsheet/core/api/months';
import type { Absence } from '@tapsheet/core/model/absence';
import { createContext } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';

export type MonthAction =
  | { kind: 'fixDay' | 'addRecord' | 'addAbsence'; date: string }
  | { kind: 'editRecord'; record: RecordView }
  | { kind: 'editAbsence'; absence: Absence };

export interface ActionSheetProps {
  action: MonthAction;
  onClose: () => void;
}

export interface MonthContextValue {
  view: MonthView;
  /** Whether the user changes the month, asks a supervisor to, or only reads it. */
  mode: 'edit' | 'request' | 'read';
  /** The days for which a correction request is open. */
  requestedDates: string[];
  onAction: (action: MonthAction) => void;
}

export const MonthContext = createContext<MonthContextValue | null>(null);

export function useMonthContext(): MonthContextValue {
  return useRequiredContext(MonthContext, 'MonthContext');
}
