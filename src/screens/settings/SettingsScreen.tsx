import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { LanguageSwitch } from '../../components/inputs/LanguageSwitch';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useServices } from '../../hooks/useRuntime';
import { useIsDemo, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/route-params';
import { useAppDispatch } from '../../redux/hooks';
import { signOut } from '../../redux/session-thunks';
import { OwnAttendanceLinks } from './OwnAttendanceLinks';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';
import { ThemeSwitch } from './ThemeSwitch';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { config } = useServices();
  const { serverUrl } = useSession();
  const isDemo = useIsDemo();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title={t('settings.title')} isWide>
      <ScrollContent>
        <Columns>
          <>
            <ProfileCard />
            <OwnAttendanceLinks />
          </>
          <>
            <FieldFrame label={t('settings.language')}>
              <LanguageSwitch />
            </FieldFrame>
            <FieldFrame label={t('settings.theme')}>
              <ThemeSwitch />
            </FieldFrame>
            <RowGroup>
              {!isDemo && (
                <ListRow
                  icon={KeyRound}
                  title={t('settings.password.title')}
                  onPress={() => navigation.navigate('PasswordChange')}
                />
              )}
              <ListRow
                icon={Server}
                title={t('settings.server')}
                subtitle={serverUrl ?? t('settings.demoServer')}
              />
              <ListRow icon={Info} title={t('settings.appVersion')} value={config.appVersion} />
            </RowGroup>
            <Button
              label={t(isDemo ? 'demo.exit' : 'settings.signOut')}
              icon={LogOut}
              variant="secondary"
              onPress={() => (isDemo ? dispatch(signOut()) : setIsConfirmingSignOut(true))}
            />
          </>
        </Columns>
      </ScrollContent>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
