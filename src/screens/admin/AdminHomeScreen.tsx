import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileButton } from '../../components/buttons/ProfileButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/route-params';

const LINKS = [
  ['attendance', 'AttendanceOverview'],
  ['payroll', 'PayrollExport'],
  ['requests', 'ApprovalInbox'],
  ['employees', 'Employees'],
  ['chips', 'Chips'],
  ['centres', 'Centres'],
  ['accounts', 'Accounts'],
  ['interruptionTypes', 'InterruptionTypes'],
  ['jobs', 'Jobs'],
  ['devices', 'Devices'],
  ['calendar', 'Calendar'],
  ['company', 'Company'],
  ['setUpDevice', 'DeviceSetup'],
] as const;

export function AdminHomeScreen({ navigation }: ScreenProps<'AdminHome'>): ReactElement {
  const { t } = useTranslation();
  const { company } = useSession();
  return (
    <Screen title={company.name} actions={<ProfileButton />} isWide>
      <ScrollContent>
        <RowGroup>
          {LINKS.map(([key, routeName]) => (
            <ListRow
              key={key}
              title={t(`admin.home.${key}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
