import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUser } from '../../hooks/useSession';
import { radius, spacing } from '../../themes/tokens';
import { Avatar } from '../lists/Avatar';
import { Touchable } from './Touchable';

/** The avatar in a home screen's header, which opens Settings. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = useUser();
  return (
    <Touchable
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
    >
      <Avatar name={name} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.xs, marginHorizontal: spacing.xs, borderRadius: radius.pill },
});
