import { NavigationContainer } from '@react-navigation/native';
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Modal, ScrollView } from 'react-native';
import '../../config/i18n';
import { useToastStore } from '../../context/toasts';
import { useToast } from '../../hooks/useToast';
import { phone } from '../../testing/native/phone';
import { BottomSheet, Screen, Select, TextField, ToggleRow } from '.';
import ToastHost from './ToastHost';

const show = content => render(content, { wrapper: NavigationContainer });
const layOut = (view, height) =>
  act(async () =>
    view.props.onLayout({
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    }),
  );

describe('the keyboard', () => {
  test('lifts the footer by its own height', async () => {
    show(<Screen footer={<TextField label="Message" />} />);
    await layOut(screen.root, 844);
    await phone.showKeyboard(500);
    await act(async () => {});
    expect(screen.root).toHaveStyle({ paddingBottom: 344 });
  });

  test('never leaves the focused field beneath it', async () => {
    show(
      <Screen scroll>
        <TextField label="Price" />
      </Screen>,
    );
    const [top, height] = [500, 80];
    nativeMethods.measureLayout.mockImplementation((parent, report) =>
      report(0, top, 358, height),
    );
    const scroll = screen.UNSAFE_getByType(ScrollView);
    const { scrollTo } = scroll.instance;
    await layOut(scroll, 700);
    fireEvent(screen.getByLabelText('Price'), 'focus');
    expect(scrollTo).not.toHaveBeenCalled();

    await layOut(scroll, 300);
    const [{ y }] = scrollTo.mock.lastCall;
    expect(y).toBeLessThanOrEqual(top);
    expect(y + 300).toBeGreaterThanOrEqual(top + height);

    fireEvent(screen.getByLabelText('Price'), 'blur');
    await layOut(scroll, 200);
    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  test('closes when a sheet opens', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    show(<BottomSheet title="Report" />);
    expect(dismiss).not.toHaveBeenCalled();
    screen.rerender(<BottomSheet visible title="Report" />);
    expect(dismiss).toHaveBeenCalled();
  });
});

test('a toast shows above an open sheet, and stays when the sheet closes', async () => {
  function Page({ sheetOpen }) {
    const toast = useToast();
    return (
      <>
        <BottomSheet
          visible={sheetOpen}
          title="Sell"
          onClose={() => toast.error('Not sold')}
        />
        <ToastHost />
      </>
    );
  }
  show(<Page />);
  screen.rerender(<Page sheetOpen />);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await within(screen.UNSAFE_getByType(Modal)).findByText('Not sold');
  expect(screen.getAllByTestId('toast')).toHaveLength(1);

  screen.rerender(<Page />);
  await screen.findByText('Not sold');
  act(() => useToastStore.setState({ toast: null }));
  expect(screen.queryByText('Not sold')).toBeNull();
});

describe('a screen reader', () => {
  test('gets the options of a Select one by one', async () => {
    phone.setScreenReader(true);
    const onChange = jest.fn();
    const options = [10, 25].map(value => ({ value, label: `${value} km` }));
    show(
      <Select
        label="Radius"
        options={options}
        value={10}
        onChange={onChange}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Radius: 10 km' }));
    await screen.findByRole('radio', { name: '10 km', checked: true });
    fireEvent.press(screen.getByRole('radio', { name: '25 km' }));
    expect(onChange).toHaveBeenCalledWith(25);
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test("hears a field's error and a switch's name", () => {
    show(
      <>
        <TextField label="Year" error="Too early" />
        <ToggleRow title="Negotiable" />
      </>,
    );
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too early',
    );
    expect(screen.getByLabelText('Negotiable')).toHaveProp(
      'accessibilityLabel',
      'Negotiable',
    );
  });
});
