import type { EmployeeView } from '@tapsheet/core/api/employees';
import type { Chip } from '@tapsheet/core/model/chip';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { WriteStatus } from '../../../components/feedback/WriteStatus';
import { Avatar } from '../../../components/lists/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDeactivateChipMutation } from '../../../redux/api/chip-endpoints';

interface ChipSheetProps {
  chip: Chip;
  employee: EmployeeView;
  onClose: () => void;
}

function DeactivateChipSheet({ chip, employee, onClose }: ChipSheetProps): ReactElement {
  const { t } = useTranslation();
  const [deactivateChip] = useDeactivateChipMutation();

  async function confirmDeactivation(): Promise<void> {
    await deactivateChip(chip.uid).unwrap();
    showSuccessToast(t('people.chips.deactivated'));
  }

  return (
    <ConfirmSheet
      title={t('people.chips.deactivateTitle', { uid: chip.uid })}
      message={t('people.chips.deactivateMessage', { name: employee.name })}
      confirmLabel={t('people.chips.deactivate')}
      isDestructive
      onConfirm={confirmDeactivation}
      onClose={onClose}
    />
  );
}

/** The actions on an active chip. */
export function ChipSheet(props: ChipSheetProps): ReactElement {
  const { chip, employee, onClose } = props;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isDeactivating, setIsDeactivating] = useState(false);

  function openEnrolment(replacedUid?: string): void {
    onClose();
    navigation.navigate('ChipEnrolment', { employees: [employee], replacedUid });
  }

  if (isDeactivating) {
    return <DeactivateChipSheet {...props} />;
  }
  return (
    <Sheet title={t('people.chips.chipWithUid', { uid: chip.uid })} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={employee.name} photoRef={employee.photoRef} />}
          title={employee.name}
          subtitle={t('people.chips.enrolledAt', { time: formatDateTime(chip.enrolledAt) })}
        />
      </RowGroup>
      <WriteStatus />
      <RowGroup>
        <ListRow
          icon={Repeat}
          title={t('people.chips.replace')}
          isDisabled={!isOnline}
          onPress={() => openEnrolment(chip.uid)}
        />
        <ListRow
          icon={Plus}
          title={t('people.chips.addAnother')}
          isDisabled={!isOnline}
          onPress={openEnrolment}
        />
        <ListRow
          icon={Ban}
          tone="danger"
          title={t('people.chips.deactivate')}
          subtitle={t('people.chips.deactivateHint')}
          isDisabled={!isOnline}
          onPress={() => setIsDeactivating(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
