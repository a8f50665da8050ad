import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/lists/Avatar';
import { IconBadge } from '../../../components/lists/IconBadge';
import { ListRow } from '../../../components/lists/ListRow';
import type { ChipEntry } from './chip-entries';

interface ChipEntryRowProps extends ChipEntry {
  onPress: () => void;
}

export function ChipEntryRow({ employee, chip, onPress }: ChipEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const chipText = chip ? t('people.chips.chipWithUid', { uid: chip.uid }) : t('people.chips.none');
  if (chip && !chip.active) {
    return (
      <ListRow
        leading={<IconBadge icon={Nfc} size={40} />}
        title={chipText}
        subtitle={t('people.chips.lastHolder', { name: employee.name })}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={employee.name} photoRef={employee.photoRef} />}
      title={employee.name}
      subtitle={chipText}
      subtitleTone={chip ? 'neutral' : 'warning'}
      value={employee.personalNo}
      onPress={onPress}
    />
  );
}
