import type { ApprovalRequest, ApprovalState } from '@tapsheet/core/model/approval-request';
import type { InterruptionType } from '@tapsheet/core/model/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { Badge } from '../../../components/lists/Badge';
import { Text } from '../../../components/text/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Tone } from '../../../themes/colors';
import { RequestSummary } from './RequestSummary';

const TONE_BY_STATE: Record<ApprovalState, Tone> = {
  open: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

interface OwnRequestCardProps {
  request: ApprovalRequest;
  interruptionTypes: InterruptionType[];
  onCancel: () => void;
}

export function OwnRequestCard({
  request,
  interruptionTypes,
  onCancel,
}: OwnRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state, decisionNote } = request;
  const tone = TONE_BY_STATE[state];
  return (
    <Card stripeTone={tone}>
      <RequestSummary
        request={request}
        interruptionTypes={interruptionTypes}
        badge={<Badge label={t(`supervision.request.states.${state}`)} tone={tone} />}
      />
      {decisionNote !== null && (
        <Text>{t('supervision.myRequests.answer', { note: decisionNote })}</Text>
      )}
      {state === 'open' && (
        <Button
          isCompact
          variant="secondary"
          label={t('supervision.myRequests.cancel')}
          isDisabled={!isOnline}
          onPress={onCancel}
        />
      )}
    </Card>
  );
}
