import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMonthContext } from '../month/month-context';

interface OpenRequestNoticeProps {
  date: string;
  onNavigate: () => void;
}

/** Points to the employee's own correction of `date`, if one is open. */
export function OpenRequestNotice({
  date,
  onNavigate,
}: OpenRequestNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { requestedDates } = useMonthContext();

  function openInbox(): void {
    onNavigate();
    navigation.navigate('ApprovalInbox');
  }

  return requestedDates.includes(date) ? (
    <Notice
      tone="warning"
      icon={Inbox}
      message={t('attendance.fix.openRequest')}
      onPress={openInbox}
    />
  ) : null;
}
