import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

test('becomes an Android live region when aria-live is set', () => {
  render(<Text aria-live="polite">Wrong PIN</Text>);

  expect(screen.getByText('Wrong PIN')).toHaveProp('accessibilityLiveRegion', 'polite');
});
