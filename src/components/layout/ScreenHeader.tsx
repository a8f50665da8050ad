import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

/** A longer title, such as a double surname, is set smaller so that it fits two lines. */
const MAX_LARGE_TITLE_LENGTH = 24;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(state => state.routes[0]?.key === route.key);
  return (
    <View style={[styles.header, isFirstScreen && styles.firstScreenHeader]}>
      {!isFirstScreen && (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'}
          weight="bold"
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="neutral" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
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
  firstScreenHeader: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  titles: { flex: 1, marginHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
