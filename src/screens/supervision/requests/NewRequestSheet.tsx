import type { ApprovalRequest } from '@tapsheet/core/model/approval-request';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/lists/IconBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { AbsenceRequestSheet } from '../../../components/supervision/AbsenceRequestSheet';
import { CorrectionRequestSheet } from '../../../components/supervision/CorrectionRequestSheet';

/** Asks for the kind of request, and then shows its form. */
export function NewRequestSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ApprovalRequest['kind']>();
  if (kind === 'absence') {
    return <AbsenceRequestSheet onClose={onClose} />;
  }
  if (kind === 'correction') {
    return <CorrectionRequestSheet onClose={onClose} />;
  }
  return (
    <Sheet title={t('supervision.myRequests.new')} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon={TreePalm} tone="info" />}
          title={t('supervision.myRequests.absence')}
          subtitle={t('supervision.myRequests.absenceHint')}
          onPress={() => setKind('absence')}
        />
        <ListRow
          leading={<IconBadge icon={ClockPlus} tone="success" />}
          title={t('supervision.myRequests.correction')}
          subtitle={t('supervision.myRequests.correctionHint')}
          onPress={() => setKind('correction')}
        />
      </RowGroup>
    </Sheet>
  );
}
