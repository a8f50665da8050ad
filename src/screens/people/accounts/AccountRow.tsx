import type { Centre } from '@tapsheet/core/model/catalog';
import type { User } from '@tapsheet/core/model/user';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/lists/Avatar';
import { ListRow } from '../../../components/lists/ListRow';

interface AccountRowProps {
  user: User;
  centres: Centre[];
  onPress: () => void;
}

export function AccountRow({ user, centres, onPress }: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const centreNames = centres
    .filter(centre => user.centreIds.includes(centre.id))
    .map(centre => centre.name);
  const rightsText = compact([
    t(`common.roles.${user.role}`),
    centreNames.join(', '),
    user.role === 'supervisor' && !user.canEdit && t('people.accounts.readOnly'),
  ]).join(' · ');
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={compact([user.name !== user.email && user.email, rightsText]).join('\n')}
      onPress={onPress}
    />
  );
}
