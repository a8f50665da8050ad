import { TOIL_CODE, type InterruptionType } from '@tapsheet/core/model/catalog';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeInterruptionType } from '../../components/attendance/record-appearance';
import type { TranslationKey } from '../../i18n/create-i18n';
import type { ScreenProps } from '../../navigation/route-params';
import { useListInterruptionTypesQuery } from '../../redux/api/catalog-endpoints';
import { CatalogListScreen } from './catalogs/CatalogListScreen';

function getEffectKey({ code, countsAsWork, paid, isExcused }: InterruptionType): TranslationKey {
  if (code === TOIL_CODE) {
    return 'admin.interruptionTypes.fromBalance';
  }
  if (countsAsWork) {
    return 'admin.interruptionTypes.countsAsWork';
  }
  if (paid) {
    return 'admin.interruptionTypes.paid';
  }
  return isExcused ? 'admin.interruptionTypes.isExcused' : 'admin.interruptionTypes.unpaid';
}

export function InterruptionTypesScreen({
  navigation,
}: ScreenProps<'InterruptionTypes'>): ReactElement {
  const { t } = useTranslation();
  const query = useListInterruptionTypesQuery();
  return (
    <CatalogListScreen
      catalogName="interruptionTypes"
      icon={CirclePause}
      query={query}
      describeItem={type => ({
        ...describeInterruptionType(t, type),
        detail: t(getEffectKey(type)),
      })}
      onOpenForm={type => navigation.navigate('InterruptionTypeForm', { type })}
    />
  );
}
