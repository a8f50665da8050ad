import type { AttentionItem } from '@tapsheet/core/api/attention';
import { getMonthOfDate } from '@tapsheet/core/timesheet/local-time';
import { compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { showErrorToast, showSuccessToast } from '../../../components/feedback/toasts';
import { Card } from '../../../components/layout/Card';
import { Avatar } from '../../../components/lists/Avatar';
import { getAttentionLabel, isDayFlag } from '../../../components/supervision/attention-kinds';
import { Text } from '../../../components/text/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { translateError } from '../../../i18n/translate-error';
import { useReviewAttentionItemsMutation } from '../../../redux/api/supervision-endpoints';
import { useColors } from '../../../themes/theme-context';
import { spacing } from '../../../themes/tokens';

function ReviewButton({ item: { key, date, isReviewed } }: { item: AttentionItem }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [reviewItems, { isLoading }] = useReviewAttentionItemsMutation();

  async function toggleReview(): Promise<void> {
    const month = getMonthOfDate(date);
    const { error } = await reviewItems({ month, itemKeys: [key], isReviewed: !isReviewed });
    if (error) {
      showErrorToast(translateError(t, error));
    } else {
      showSuccessToast(t(`supervision.attention.${isReviewed ? 'reopened' : 'reviewed'}`));
    }
  }

  return (
    <IconButton
      icon={isReviewed ? Undo2 : CircleCheck}
      label={t(`supervision.attention.${isReviewed ? 'reopen' : 'review'}`)}
      tone="neutral"
      isDisabled={!isOnline || isLoading}
      onPress={toggleReview}
    />
  );
}

interface AttentionCardProps {
  item: AttentionItem;
  /** The card then opens the inbox, so that the day is not fixed twice. */
  hasOpenRequest: boolean;
}

export function AttentionCard({ item, hasOpenRequest }: AttentionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, formatWeekdayDate } = useFormatters();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { kind, employeeId, employeeName, date, record } = item;
  const openTone = isDayFlag(kind) ? 'danger' : 'warning';
  const tone = item.isReviewed ? 'neutral' : openTone;
  const kindLabel = getAttentionLabel(t, kind);
  const details = compact([
    compact([formatWeekdayDate(date), record && formatTime(record.at)]).join(' · '),
    kind === 'lateUpload' &&
      record &&
      t('supervision.attention.receivedAt', { time: formatDateTime(record.receivedAt) }),
    hasOpenRequest && t('supervision.attention.openRequest'),
  ]);

  function openItem(): void {
    if (hasOpenRequest) {
      navigation.navigate('ApprovalInbox');
      return;
    }
    const month = getMonthOfDate(date);
    const isFixOpen = item.canEdit && isDayFlag(kind);
    navigation.navigate('EmployeeMonth', { employeeId, month, date, isFixOpen });
  }

  return (
    <Card isFlush stripeTone={tone} style={styles.card}>
      <Touchable
        label={[employeeName, kindLabel, ...details].join(', ')}
        onPress={openItem}
        style={styles.content}
      >
        <Avatar name={employeeName} photoRef={item.photoRef} />
        <View style={styles.texts}>
          <Text weight="medium">{employeeName}</Text>
          <View style={styles.kindRow}>
            <Text tone={tone} style={styles.kindLabel}>
              {kindLabel}
            </Text>
            <ChevronRight size={16} color={colors.toneText[tone]} />
          </View>
          <Text variant="caption" tone="neutral">
            {details.join('\n')}
          </Text>
        </View>
      </Touchable>
      {item.canEdit && <ReviewButton item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1 },
  kindRow: { flexDirection: 'row', alignItems: 'center' },
  kindLabel: { flexShrink: 1 },
});
