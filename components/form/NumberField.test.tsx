import { fireEvent, render, screen } from '@testing-library/react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import Button from '../Button';
import NumberField from './NumberField';

const schema = z.object({
  hours: z.string().regex(/^\d+$/, 'Enter whole hours.').transform(Number),
});

function HoursForm({ onSave }: { onSave: (hours: number) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { hours: '' },
  });
  return (
    <>
      <NumberField control={control} name="hours" label="Hours" suffix="h" />
      <Button
        label="Save"
        onPress={handleSubmit(({ hours }) => onSave(hours))}
      />
    </>
  );
}

async function submitHours(text: string) {
  const onSave = jest.fn();
  await render(<HoursForm onSave={onSave} />);
  await fireEvent.changeText(screen.getByLabelText('Hours'), text);
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSave;
}

test('submits the value that the schema parses from the text', async () => {
  expect(await submitHours('10')).toHaveBeenCalledWith(10);
});

test('keeps invalid text and shows its error', async () => {
  await submitHours('1..5');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter whole hours.',
  );
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1..5');
});

test('announces its error to a screen reader', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await submitHours('1..5');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter whole hours.',
  );
});
