import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { CurrentToast, toast } from './toast';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Wrapper({ children }) {
  return <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast still expires after 4 seconds when a dialog remounts it', async () => {
  toast('Saved');
  await render(<CurrentToast key="page" />, { wrapper: Wrapper });
  await act(() => jest.advanceTimersByTime(3000));

  await screen.rerender(<CurrentToast key="dialog" />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(1000));

  expect(screen.queryByText('Saved')).toBeNull();
});
