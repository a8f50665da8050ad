import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NoCentreState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Building}
      title={t('people.employees.noCentreTitle')}
      message={t('people.employees.noCentreMessage')}
      action={{
        label: t('people.employees.addCentre'),
        onPress: () => navigation.navigate('CentreForm', {}),
      }}
    />
  );
}
