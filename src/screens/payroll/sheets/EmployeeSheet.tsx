import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePayrollContext } from '../payroll-context';
import { translateExportError } from '../translate-export-error';
import { FigureList } from './FigureList';

interface EmployeeSheetProps {
  employeeId: string;
  onClose: () => void;
}

export function EmployeeSheet({ employeeId, onClose }: EmployeeSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const row = usePayrollContext().payroll.rows.find(item => item.employeeId === employeeId);
  if (!row) {
    return null;
  }
  const errorText = translateExportError(t, row);
  return (
    <Sheet title={row.name} onClose={onClose} hasOwnScroll>
      <FigureList rows={[row]}>
        {errorText !== null && <Notice tone="danger" icon={TriangleAlert} message={errorText} />}
        <RowGroup>
          <ListRow
            icon={CalendarDays}
            title={t('payroll.employee.attendance')}
            onPress={() => {
              onClose();
              navigation.navigate('EmployeeMonth', { employeeId, month: row.month });
            }}
          />
          <ListRow
            icon={UserRoundPen}
            title={t('payroll.employee.personalNo')}
            value={row.personalNo}
            onPress={() => {
              onClose();
              navigation.navigate('EmployeeForm', { employeeId });
            }}
          />
        </RowGroup>
      </FigureList>
    </Sheet>
  );
}
