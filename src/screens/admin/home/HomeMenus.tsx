import type { CompanyOverview } from '@tapsheet/core/api/company';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorCog from 'lucide-react-native/icons/monitor-cog';
import Nfc from 'lucide-react-native/icons/nfc';
import Settings from 'lucide-react-native/icons/settings';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout/Section';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const LINKS = {
  employees: { icon: UserRound, routeName: 'Employees' },
  chips: { icon: Nfc, routeName: 'Chips' },
  centres: { icon: Building, routeName: 'Centres' },
  accounts: { icon: KeyRound, routeName: 'Accounts' },
  interruptionTypes: { icon: CirclePause, routeName: 'InterruptionTypes' },
  jobs: { icon: ClipboardList, routeName: 'Jobs' },
  devices: { icon: TabletSmartphone, routeName: 'Devices' },
  calendar: { icon: CalendarDays, routeName: 'Calendar' },
  company: { icon: Settings, routeName: 'Company' },
  setUpDevice: { icon: MonitorCog, routeName: 'DeviceSetup' },
} as const;

interface MenuRowProps {
  link: keyof typeof LINKS;
  count?: number;
  /** Replaces the count. */
  badge?: ListRowProps['badge'];
}

function MenuRow({ link, count, badge }: MenuRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, routeName } = LINKS[link];
  return (
    <ListRow
      icon={icon}
      title={t(`admin.home.${link}`)}
      value={badge ? undefined : count?.toString()}
      badge={badge}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

interface MenuProps {
  overview: CompanyOverview | undefined;
}

export function PeopleMenu({ overview }: MenuProps): ReactElement {
  const { t } = useTranslation();
  // A company that punches only on phones needs no chips.
  const usesChips = overview && (overview.terminalCount > 0 || overview.chipCount > 0);
  const missingChipCount = usesChips ? overview.employeeWithoutChipCount : 0;
  return (
    <Section title={t('admin.home.people')}>
      <RowGroup>
        <MenuRow link="employees" count={overview?.employeeCount} />
        <MenuRow
          link="chips"
          count={overview?.chipCount}
          badge={
            missingChipCount > 0
              ? { label: t('admin.home.withoutChip', { count: missingChipCount }), tone: 'warning' }
              : undefined
          }
        />
        <MenuRow link="centres" count={overview?.centreCount} />
        <MenuRow link="accounts" count={overview?.userCount} />
      </RowGroup>
    </Section>
  );
}

export function SetupMenu({ overview }: MenuProps): ReactElement {
  const { t } = useTranslation();
  const offlineCount = overview?.offlineTerminalCount ?? 0;
  return (
    <Section title={t('admin.home.setup')}>
      <RowGroup>
        <MenuRow link="interruptionTypes" count={overview?.interruptionTypeCount} />
        <MenuRow link="jobs" count={overview?.jobCount} />
        <MenuRow
          link="devices"
          count={overview?.deviceCount}
          badge={
            offlineCount > 0
              ? { label: t('admin.home.offline', { count: offlineCount }), tone: 'danger' }
              : undefined
          }
        />
        <MenuRow link="calendar" />
        <MenuRow link="company" />
        <MenuRow link="setUpDevice" />
      </RowGroup>
    </Section>
  );
}
