import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Text } from '../../../components/text/Text';
import { sizes, spacing } from '../../../themes/tokens';
import { TextParts, type TextPart } from '../TextParts';

interface EntryRowProps {
  /** A time, or an icon for an entry that has none. */
  leading: string | ReactElement;
  title: string;
  details: TextPart[];
  isDeleted?: boolean;
  onPress?: () => void;
  /** The buttons at the right edge. */
  children?: ReactNode;
}

/** The layout that a record and an absence share. */
export function EntryRow({
  leading,
  title,
  details,
  isDeleted,
  onPress,
  children,
}: EntryRowProps): ReactElement {
  const hasTime = typeof leading === 'string';
  const label = [hasTime ? `${title} ${leading}` : title, ...details.map(part => part.text)].join(
    ', ',
  );
  const textProps = isDeleted ? ({ tone: 'neutral', style: styles.deleted } as const) : {};
  const content = (
    <>
      <View style={styles.leading}>
        {hasTime ? (
          <Text variant="subtitle" {...textProps}>
            {leading}
          </Text>
        ) : (
          leading
        )}
      </View>
      <View style={styles.texts}>
        <Text weight="medium" {...textProps}>
          {title}
        </Text>
        <TextParts parts={details} />
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  leading: { minWidth: 48 },
  texts: { flex: 1 },
  deleted: { textDecorationLine: 'line-through' },
});
