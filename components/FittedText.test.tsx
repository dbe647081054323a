import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import FittedText from './FittedText';

async function renderAmount(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  await render(
    <FittedText lineHeight={38} maxFontSizeMultiplier={1}>
      $750.00
    </FittedText>,
  );
  return screen.getByText('$750.00');
}

test('is taller than its line on iOS', async () => {
  expect(await renderAmount('ios')).toHaveStyle({ minHeight: 39 });
});

test('sets no minimum height on Android', async () => {
  expect(await renderAmount('android')).toHaveStyle({ minHeight: undefined });
});
