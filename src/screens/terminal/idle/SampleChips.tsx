import { splitPersonName } from '@tapsheet/core/text';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONE_BY_PRESENCE } from '../../../components/attendance/record-appearance';
import { Touchable } from '../../../components/buttons/Touchable';
import { Avatar } from '../../../components/lists/Avatar';
import { IconBadge } from '../../../components/lists/IconBadge';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useSubscribedSyncEngine } from '../../../hooks/useSync';
import { useColors } from '../../../themes/theme-context';
import { radius, sizes, spacing } from '../../../themes/tokens';
import { TerminalText } from '../TerminalText';

/** In the sample company: two morning workers, an afternoon worker and a chip of nobody. */
const SAMPLE_CHIP_UIDS = ['04A1B2', '04A1B3', '04A1BB', '04FFFF'];

interface SampleChipsProps {
  onPress: (uid: string) => void;
}

function SampleChip({ uid, onPress }: SampleChipsProps & { uid: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isTablet = useIsTablet();
  const engine = useSubscribedSyncEngine();
  const employee = engine.findEmployeeByChip(uid);
  const presence = employee && engine.getAttendance(employee.id)?.state.presence;
  const label = employee?.name ?? t('terminal.demoChips.unknown');
  return (
    <Touchable
      label={label}
      onPress={() => onPress(uid)}
      style={[styles.chip, isTablet && styles.wideChip, { backgroundColor: colors.surface }]}
    >
      {presence ? (
        <Avatar name={label} size={36} dotTone={TONE_BY_PRESENCE[presence]} />
      ) : (
        <IconBadge icon={Nfc} />
      )}
      <TerminalText variant="caption" weight="medium" numberOfLines={1} style={styles.name}>
        {isTablet ? label : splitPersonName(label)[0]}
      </TerminalText>
    </Touchable>
  );
}

/** Lets a visitor of the demo punch without a chip. */
export function SampleChips({ onPress }: SampleChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TerminalText variant="caption" tone="neutral">
        {t('terminal.demoChips.title')}
      </TerminalText>
      <View style={styles.row}>
        {SAMPLE_CHIP_UIDS.map(uid => (
          <SampleChip key={uid} uid={uid} onPress={onPress} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  chip: {
    flex: 1,
    minHeight: sizes.terminalTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
  wideChip: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  name: { flexShrink: 1 },
});
