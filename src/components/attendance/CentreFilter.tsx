import type { Centre } from '@tapsheet/core/model/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePills } from '../inputs/ChoicePills';

interface CentreFilterProps {
  centres: Pick<Centre, 'id' | 'name'>[];
  /** Null means all centres. */
  centreId: string | null;
  onChange: (centreId: string | null) => void;
}

/** Renders nothing when there is no choice to make. */
export function CentreFilter({
  centres,
  centreId,
  onChange,
}: CentreFilterProps): ReactElement | null {
  const { t } = useTranslation();
  if (centres.length < 2) {
    return null;
  }
  const options = [
    { value: null, label: t('common.allCentres') },
    ...centres.map(centre => ({ value: centre.id, label: centre.name })),
  ];
  return <ChoicePills options={options} value={centreId} onChange={onChange} />;
}
