import type { Centre } from '@tapsheet/core/model/catalog';
import type { Role, User } from '@tapsheet/core/model/user';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../themes/colors';
import { Avatar } from '../lists/Avatar';
import { ListRow } from '../lists/ListRow';

const TONE_BY_ROLE: Record<Role, Tone> = {
  admin: 'success',
  supervisor: 'info',
  employee: 'neutral',
};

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
    centreNames.join(', '),
    user.role === 'supervisor' && !user.canEdit && t('people.accounts.readOnly'),
  ]).join(' · ');
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={compact([user.name !== user.email && user.email, rightsText]).join('\n')}
      badge={{ label: t(`common.roles.${user.role}`), tone: TONE_BY_ROLE[user.role] }}
      trailing={null}
      onPress={onPress}
    />
  );
}
