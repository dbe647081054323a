import { ActionSheetIOS, Alert, Platform } from 'react-native';
import { dialogs } from './dialogs';

const FORMATS = ['CSV', 'QIF', 'Ledger', 'Calendar'].map(label => ({
  label,
  value: label,
}));

function spyOnAlert() {
  const spy = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const getButtons = () => spy.mock.lastCall?.[2] ?? [];
  return {
    getLabels: () => getButtons().map(button => button.text),
    press: (label: string) =>
      getButtons()
        .find(button => button.text === label)
        ?.onPress?.(),
    dismiss: () => spy.mock.lastCall?.[3]?.onDismiss?.(),
  };
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('confirm resolves to true for the confirming button', async () => {
  const alert = spyOnAlert();
  const result = dialogs.confirm({ title: 'Delete?', confirmLabel: 'Delete' });

  alert.press('Delete');

  expect(await result).toBe(true);
});

test('confirm resolves to false when the alert is dismissed', async () => {
  const alert = spyOnAlert();
  const result = dialogs.confirm({ title: 'Delete?', confirmLabel: 'Delete' });

  alert.dismiss();

  expect(await result).toBe(false);
});

test('Android reaches a fourth action through More', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const alert = spyOnAlert();
  const result = dialogs.choose({ title: 'Export', actions: FORMATS });
  expect(alert.getLabels()).toEqual(['More…', 'CSV', 'QIF']);

  alert.press('More…');
  alert.press('Calendar');

  expect(await result).toBe('Calendar');
});

test.each([
  { buttonIndex: 1, expected: 'QIF' },
  { buttonIndex: 4, expected: null },
])(
  'iOS action sheet button $buttonIndex resolves to $expected',
  async ({ buttonIndex, expected }) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation((_, onSelect) => onSelect(buttonIndex));

    expect(await dialogs.choose({ title: 'Export', actions: FORMATS })).toBe(
      expected,
    );
  },
);
