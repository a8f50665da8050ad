import { Alert } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';

// The app's own language setting and theme are in the storage that failed to open.
const TEXTS = {
  cs: {
    title: 'Tapsheet se nepodařilo spustit',
    message:
      'Zabezpečené úložiště není dostupné. Nic nebylo smazáno. Zkuste to znovu, případně restartujte zařízení.',
    retry: 'Zkusit znovu',
  },
  en: {
    title: 'Tapsheet could not start',
    message:
      'Secure storage is not available. Nothing has been deleted. Try again, or restart the device.',
    retry: 'Try again',
  },
};

export function showStartupFailure(onRetry: () => void): void {
  const texts = TEXTS[findBestLanguageTag(['cs', 'en'])?.languageTag ?? 'en'];
  Alert.alert(texts.title, texts.message, [{ text: texts.retry, onPress: onRetry }]);
}
