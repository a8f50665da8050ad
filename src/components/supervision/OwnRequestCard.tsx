import type { ApprovalRequest, ApprovalState } from '@tapsheet/core/model/approval-request';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Tone } from '../../themes/colors';
import { Button } from '../buttons/Button';
import { Card } from '../layout/Card';
import { Badge } from '../lists/Badge';
import { Text } from '../text/Text';
import { RequestSummary } from './RequestSummary';
import type { InterruptionTypeLookup } from './useInterruptionTypeLookup';

const TONE_BY_STATE: Record<ApprovalState, Tone> = {
  open: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

interface OwnRequestCardProps {
  request: ApprovalRequest;
  findType: InterruptionTypeLookup;
  onCancel: () => void;
}

export function OwnRequestCard({ request, findType, onCancel }: OwnRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state, decisionNote } = request;
  const tone = TONE_BY_STATE[state];
  return (
    <Card stripeTone={tone}>
      <RequestSummary
        request={request}
        findType={findType}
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
