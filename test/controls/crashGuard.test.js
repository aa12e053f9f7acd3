import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import CrashGuard from '../../src/components/shell/CrashGuard.js';

test('a screen that fails to render gives way to the fallback, until it is retried', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('broken');
  });
  render(
    <CrashGuard fallback={(recover) => <Text onPress={recover}>Retry</Text>}>
      <Content />
    </CrashGuard>,
  );

  Content.mockReturnValue(<Text>Projects</Text>);
  fireEvent.press(screen.getByText('Retry'));
  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
