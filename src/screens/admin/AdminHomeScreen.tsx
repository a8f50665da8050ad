import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/route-params';

export function AdminHomeScreen({ navigation }: ScreenProps<'AdminHome'>): ReactElement {
  const { t } = useTranslation();
  const { company } = useSession();
  return (
    <Screen title={company.name} isWide>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon={Building}
            title={t('admin.centres.title')}
            onPress={() => navigation.navigate('Centres')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
