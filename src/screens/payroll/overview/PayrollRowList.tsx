import type { PayrollRow } from '@tapsheet/core/api/payroll';
import { partition } from 'es-toolkit';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoSearchResult } from '../../../components/feedback/NoSearchResult';
import { SearchField } from '../../../components/inputs/SearchField';
import { Card } from '../../../components/layout/Card';
import { Avatar } from '../../../components/lists/Avatar';
import { CardList } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { getEmployeeSearchText, useSearch } from '../../../hooks/useSearch';
import { usePayrollContext } from '../payroll-context';
import { translateExportError } from '../translate-export-error';

const MIN_ROW_COUNT_FOR_SEARCH = 30;

const TONE_BY_STATE = {
  open: 'neutral',
  closed: 'neutral',
  exporting: 'info',
  exported: 'success',
  exportFailed: 'danger',
} as const;

function EmployeeStateRow({ row }: { row: PayrollRow }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { openSheet } = usePayrollContext();
  const state = row.isExportPending ? 'exporting' : row.state;
  const hasFailed = state === 'exportFailed';
  return (
    <Card isFlush stripeTone={hasFailed ? 'danger' : undefined} style={styles.row}>
      <ListRow
        leading={<Avatar name={row.name} photoRef={row.photoRef} />}
        title={row.name}
        subtitle={translateExportError(t, row) ?? t(`payroll.states.${state}`)}
        subtitleTone={TONE_BY_STATE[state]}
        value={hasFailed ? undefined : formatMoney(row.wage)}
        onPress={() => openSheet({ name: 'employee', employeeId: row.employeeId })}
      />
    </Card>
  );
}

/** Each employee's state, with failures first. */
export function PayrollRowList({ header }: { header?: ReactNode }): ReactElement {
  const { payroll, refetchPayroll } = usePayrollContext();
  const rows = useMemo(
    () => partition(payroll.rows, row => row.state === 'exportFailed').flat(),
    [payroll.rows],
  );
  const { query, setQuery, matches } = useSearch(rows, getEmployeeSearchText);
  const hasSearch = rows.length >= MIN_ROW_COUNT_FOR_SEARCH;
  return (
    <CardList
      items={matches}
      getKey={row => row.employeeId}
      renderRow={row => <EmployeeStateRow row={row} />}
      header={
        hasSearch ? (
          <>
            {header}
            <SearchField query={query} onChange={setQuery} />
          </>
        ) : (
          header
        )
      }
      emptyState={<NoSearchResult query={query} />}
      onRefresh={refetchPayroll}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: 0 },
});
