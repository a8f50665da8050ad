import type { MonthDayFinding } from '@tapsheet/core/api/payroll';
import { keyBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/lists/Avatar';
import { CardList } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { isDayFlag } from '../../../components/supervision/attention-kinds';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePayrollContext } from '../payroll-context';

interface DayFindingsSheetProps {
  kind: MonthDayFinding['kind'];
  onClose: () => void;
}

/** Lists the days with one kind of finding. Each opens at its fix. */
export function DayFindingsSheet({ kind, onClose }: DayFindingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatWeekdayDate } = useFormatters();
  const { scope, payroll } = usePayrollContext();
  const rowsByEmployeeId = keyBy(payroll.rows, row => row.employeeId);
  const days = payroll.findings
    .filter((finding): finding is MonthDayFinding => finding.kind === kind)
    .flatMap(({ employeeId, date }) => {
      const row = rowsByEmployeeId[employeeId];
      return row ? [{ row, date }] : [];
    });

  function openDay(employeeId: string, date: string): void {
    onClose();
    const { month } = scope;
    navigation.navigate('EmployeeMonth', { employeeId, month, date, isFixOpen: isDayFlag(kind) });
  }

  return (
    <Sheet title={t(`common.findings.${kind}`)} onClose={onClose} hasOwnScroll>
      <CardList
        items={days}
        getKey={({ row, date }) => `${row.employeeId}/${date}`}
        renderRow={({ row, date }) => (
          <ListRow
            leading={<Avatar name={row.name} photoRef={row.photoRef} />}
            title={row.name}
            subtitle={formatWeekdayDate(date)}
            onPress={() => openDay(row.employeeId, date)}
          />
        )}
      />
    </Sheet>
  );
}
