import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/brand/Logo';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { LanguageSwitch } from '../../components/inputs/LanguageSwitch';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/text/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/route-params';
import { useAppDispatch } from '../../redux/hooks';
import { startDemoSession } from '../../redux/session-thunks';
import { spacing } from '../../themes/tokens';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const demoStart = useAsyncAction(() => dispatch(startDemoSession('admin')));
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={demoStart.error} />
          <Button label={t('auth.signIn')} onPress={() => navigation.navigate('CompanyLogin')} />
          <Button
            label={t('auth.tryDemo')}
            variant="secondary"
            isLoading={demoStart.isRunning}
            onPress={demoStart.runAction}
          />
        </>
      }
    >
      <ScrollContent>
        <View style={styles.language}>
          <LanguageSwitch />
        </View>
        <View style={styles.brand}>
          <Logo size={104} />
          <Text role="heading" variant="display" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant="subtitle" weight="regular" tone="neutral" align="center">
            {t('auth.tagline')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  name: { marginTop: spacing.lg },
});
