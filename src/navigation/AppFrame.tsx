import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DemoBanner } from '../components/demo/DemoBanner';
import { CrashScreen } from '../components/feedback/CrashScreen';
import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { ToastHost } from '../components/feedback/ToastHost';
import { KioskLockProvider } from '../components/kiosk/KioskLockProvider';
import { LockedDeviceBanner } from '../components/kiosk/LockedDeviceBanner';
import { useServices } from '../hooks/useRuntime';
import { useIsDemo } from '../hooks/useSession';
import { useAppSelector } from '../redux/hooks';
import { selectCallerId } from '../redux/store';
import { useColors } from '../themes/theme-context';
import { SessionRoot } from './SessionRoot';

export function AppFrame(): ReactElement {
  const services = useServices();
  const colors = useColors();
  const isDemo = useIsDemo();
  const callerId = useAppSelector(selectCallerId);

  useEffect(() => services.hideSplashScreen(), [services]);

  return (
    // An edge-to-edge window is not resized for the keyboard, so every screen is padded here.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <KioskLockProvider>
        <LockedDeviceBanner />
        {isDemo && <DemoBanner />}
        {/* A provider of their own gives the screens no top inset while a banner covers it. */}
        <SafeAreaProvider>
          <ErrorBoundary
            key={callerId}
            Fallback={CrashScreen}
            onError={services.crashReporter.reportError}
          >
            <SessionRoot />
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </KioskLockProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
