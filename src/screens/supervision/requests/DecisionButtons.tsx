import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { showErrorToast, showSuccessToast } from '../../../components/feedback/toasts';
import { EqualWidthRow } from '../../../components/layout/EqualWidthRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { translateError } from '../../../i18n/translate-error';
import { useApproveRequestMutation } from '../../../redux/api/supervision-endpoints';

interface DecisionButtonsProps {
  requestId: string;
  onReject: () => void;
}

export function DecisionButtons({ requestId, onReject }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [approveRequest, { isSuccess }] = useApproveRequestMutation();
  // A toast outlives the card, which disappears when someone else has decided the request.
  const { runAction, isRunning } = useAsyncAction(async () => {
    const { error } = await approveRequest(requestId);
    if (error) {
      showErrorToast(translateError(t, error));
    } else {
      showSuccessToast(t('supervision.inbox.approved'));
    }
  });
  const isDisabled = !isOnline || isSuccess;
  return (
    <EqualWidthRow>
      <Button
        isCompact
        variant="secondary"
        label={t('supervision.inbox.reject')}
        isDisabled={isDisabled || isRunning}
        onPress={onReject}
      />
      <Button
        isCompact
        label={t('supervision.inbox.approve')}
        isDisabled={isDisabled}
        isLoading={isRunning}
        onPress={runAction}
      />
    </EqualWidthRow>
  );
}
