import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import TabHeader from './TabHeader';

test('Android’s back button closes the search', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await render(
    <TabHeader
      title="Projects"
      search={{ label: 'Search projects', value: '', onChangeText: jest.fn() }}
    />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Search' }));

  await act(() => addListener.mock.lastCall?.[1](new Event('back')));

  expect(screen.queryByLabelText('Search projects')).toBeNull();
});
