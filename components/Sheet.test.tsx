import assert from 'node:assert/strict';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Sheet from './Sheet';
import Text from './Text';

async function renderSheet() {
  const onClose = jest.fn();
  await render(
    <Sheet isOpen title="Record payment" onClose={onClose}>
      <Text>Amount</Text>
    </Sheet>,
  );
  return onClose;
}

test('closes on a press of Close', async () => {
  const onClose = await renderSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['requestClose', 'onRequestClose'],
  ['accessibilityEscape', 'onAccessibilityEscape'],
])('closes on the system event %s', async (eventName, handlerName) => {
  const onClose = await renderSheet();
  const [target] = screen.container.queryAll(({ props }) => props[handlerName]);
  assert(target);

  await fireEvent(target, eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
