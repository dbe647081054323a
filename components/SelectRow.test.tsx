import { fireEvent, render, screen } from '@testing-library/react-native';
import SelectRow from './SelectRow';

const OPTIONS = [
  { value: 'USD', label: 'US dollar' },
  { value: 'EUR', label: 'Euro' },
];

async function openSheet() {
  const onChange = jest.fn();
  await render(
    <SelectRow
      label="Currency"
      options={OPTIONS}
      value="USD"
      isSearchable
      onChange={onChange}
    />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Currency' }));
  return onChange;
}

test('marks the current option', async () => {
  await openSheet();

  expect(screen.getByRole('radio', { name: 'US dollar' })).toBeChecked();
});

test('choosing an option reports it and closes the sheet', async () => {
  const onChange = await openSheet();

  await fireEvent.press(screen.getByRole('radio', { name: 'Euro' }));

  expect(onChange).toHaveBeenCalledWith('EUR');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('search filters the options', async () => {
  await openSheet();

  await fireEvent.changeText(screen.getByLabelText('Search'), ' eur');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Euro');
});
