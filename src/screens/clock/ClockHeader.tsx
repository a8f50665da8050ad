import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TONE_BY_PRESENCE } from '../../components/attendance/record-appearance';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/lists/Avatar';
import { Text } from '../../components/text/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useUser } from '../../hooks/useSession';
import type { EmployeeAttendance } from '../../services/sync/sync-engine';
import { radius, spacing } from '../../themes/tokens';

/** `attendance` is undefined before the first download. */
export function ClockHeader({ attendance }: { attendance?: EmployeeAttendance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatWeekdayDate } = useFormatters();
  const user = useUser();
  const today = useToday();
  const name = attendance?.employee.name ?? user.name;
  const isHomeScreen = user.role === 'employee';
  // With enlarged text, a labelled button would leave no room for the name.
  const hasLabelledButton = useWindowDimensions().fontScale <= 1 && isHomeScreen;
  const monthButtonProps = {
    icon: CalendarDays,
    label: t('clock.myMonth'),
    onPress: () => navigation.navigate('MyMonth'),
  };
  return (
    <View style={[styles.header, isHomeScreen && styles.homeHeader]}>
      {!isHomeScreen && (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Touchable
        label={`${t('settings.title')}, ${name}`}
        onPress={() => navigation.navigate('Settings')}
        style={styles.profile}
      >
        <Avatar
          name={name}
          photoRef={attendance?.employee.photoRef}
          dotTone={attendance && TONE_BY_PRESENCE[attendance.state.presence]}
        />
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone="neutral" numberOfLines={1}>
            {formatWeekdayDate(today)}
          </Text>
        </View>
      </Touchable>
      {hasLabelledButton ? (
        <Button variant="secondary" isCompact {...monthButtonProps} />
      ) : (
        <IconButton {...monthButtonProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  homeHeader: { paddingLeft: spacing.md, paddingRight: spacing.lg },
  profile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});
