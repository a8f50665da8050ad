import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../buttons/Button';
import { WriteStatus } from '../feedback/WriteStatus';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** When it rejects, the sheet stays open and shows the error. Otherwise the sheet closes. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isRunning, error } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {error !== undefined && <WriteStatus error={error} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isRunning}
            onPress={runAction}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text tone="neutral">{message}</Text>
      {children}
    </Sheet>
  );
}
