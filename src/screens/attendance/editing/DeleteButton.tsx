import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { DeletionSheet, type DeletionTarget } from './DeletionSheet';

interface DeleteButtonProps extends DeletionTarget {
  onDeleted: () => void;
}

export function DeleteButton({ onDeleted, ...target }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="danger"
        icon={Trash}
        label={t(`attendance.${target.subject}.delete`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeletionSheet {...target} onSaved={onDeleted} onClose={() => setIsOpen(false)} />}
    </>
  );
}
