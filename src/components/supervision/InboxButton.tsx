import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useListInboxItemsQuery } from '../../redux/api/supervision-endpoints';
import { IconButton } from '../buttons/IconButton';

/** A manager's header button. Its badge counts the requests that the user can decide. */
export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data } = useListInboxItemsQuery(undefined, useFocusedPolling());
  return (
    <IconButton
      icon={Inbox}
      label={t('supervision.inbox.title')}
      badgeCount={data?.items.filter(item => item.refusalCode === null).length}
      onPress={() => navigation.navigate('ApprovalInbox')}
    />
  );
}
