import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` and the screen is on top, hardware Back calls `onBack` instead of leaving. */
export function useHardwareBack(onBack: () => void, isEnabled: boolean): void {
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isActive]);
}
