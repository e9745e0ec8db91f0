import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneDatePicker } from '../PhoneDatePicker';

// Only Android's native modules are replaced, so the library's own JavaScript runs.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  __esModule: true,
  default: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const nativeDialog = jest.requireMock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
).default;
const LOCAL_NOON = new Date(2027, 2, 5, 12).getTime();
const LATE_ON_NEW_YEARS_EVE = new Date(2027, 11, 31, 23, 59).getTime();

function createProps() {
  return {
    date: '2027-03-05',
    language: 'tr',
    isDark: true,
    accentColor: '#20BE7B',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
}

async function renderPicker() {
  const props = createProps();
  render(<PhoneDatePicker {...props} />);
  await act(async () => {});
  return props;
}

if (Platform.OS === 'android') {
  beforeEach(() => {
    jest.clearAllMocks();
    nativeDialog.open.mockReturnValue(new Promise(() => {}));
  });

  test('opens the dialog at local noon of date', async () => {
    await renderPicker();

    expect(nativeDialog.open).toHaveBeenCalledWith(expect.objectContaining({ value: LOCAL_NOON }));
  });

  test('does not open the dialog again when the callbacks change', async () => {
    await renderPicker();

    screen.rerender(<PhoneDatePicker {...createProps()} />);

    expect(nativeDialog.open).toHaveBeenCalledTimes(1);
  });

  test('reports the local calendar date and then closes', async () => {
    nativeDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: LATE_ON_NEW_YEARS_EVE });

    const { onSelect, onDismiss } = await renderPicker();

    expect(onSelect).toHaveBeenCalledWith('2027-12-31');
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes without a date when the dialog is cancelled', async () => {
    nativeDialog.open.mockResolvedValue({ action: 'dismissedAction' });

    const { onSelect, onDismiss } = await renderPicker();

    expect(onSelect).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', async () => {
    await renderPicker();

    screen.unmount();

    expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1);
  });
} else {
  test("shows local noon of date in the app's language and theme", async () => {
    await renderPicker();

    expect(screen.root.props).toMatchObject({ date: LOCAL_NOON, locale: 'tr', themeVariant: 'dark' });
  });

  test('reports the local calendar date and stays open', async () => {
    const { onSelect, onDismiss } = await renderPicker();

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: LATE_ON_NEW_YEARS_EVE } });

    expect(onSelect).toHaveBeenCalledWith('2027-12-31');
    expect(onDismiss).not.toHaveBeenCalled();
  });
}
