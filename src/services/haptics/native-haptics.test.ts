import { Vibration } from 'react-native';
import { nativeHaptics } from './native-haptics';

test('plays a refusal as two long pulses without a delay or repetition', () => {
  nativeHaptics.playPattern('refusal');

  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 200, 100, 200]);
});
