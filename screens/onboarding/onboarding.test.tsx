import { fireEvent, screen } from '@testing-library/react-native';
import { getSettings } from '../../storage/settings';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

async function chooseOption(name: string) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function continueTo(title: string) {
  await pressButton('Continue');
  await screen.findByText(title);
}

async function openPayRulesStep() {
  await pressButton('Get started');
  await continueTo('Do you round your time?');
  await continueTo('Do long days pay more?');
}

test('stores the answers and ends on Projects, with every permission skipped', async () => {
  const { database } = await renderApp({ settings: { isOnboarded: false } });

  await pressButton('Get started');
  await chooseOption('Euro');
  await continueTo('Do you round your time?');
  await chooseOption('15 min');
  await continueTo('Do long days pay more?');
  await fireEvent.press(screen.getByRole('switch', { name: 'Overtime' }));
  await continueTo('Let it do more for you');
  await pressButton('Start tracking');

  expect(await screen.findByText('Add your first project')).toBeOnTheScreen();
  expect(getSettings(database)).toMatchObject({
    currency: 'EUR',
    roundingMinutes: 15,
    defaultPayRules: {
      overtimeAfterMinutes: null,
      doubleTimeAfterMinutes: null,
    },
  });
});

test('explains an overtime threshold that is not a number', async () => {
  await renderApp({ settings: { isOnboarded: false } });
  await openPayRulesStep();

  await fillField('Overtime after', 'eight');
  await pressButton('Continue');

  expect(
    await screen.findByText('Enter a number like 12.5.'),
  ).toBeOnTheScreen();
});
