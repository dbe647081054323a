import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import TabHeader from './TabHeader';

const SEARCH = { label: 'Search projects', value: '', onChangeText: jest.fn() };

/** Returns the spy on `BackHandler.addEventListener`. */
async function openSearchOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  await render(<TabHeader title="Projects" search={SEARCH} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  return addListener;
}

test('Android’s back button closes the search', async () => {
  const addListener = await openSearchOnAndroid();

  await act(() => addListener.mock.lastCall?.[1](new Event('back')));

  expect(screen.queryByLabelText('Search projects')).toBeNull();
});

test('stops handling the back button when the screen removes its search', async () => {
  const addListener = await openSearchOnAndroid();
  const subscription = addListener.mock.results.at(-1)?.value;

  await screen.rerender(<TabHeader title="Projects" />);

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
