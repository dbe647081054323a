import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import UiProvider from '../../components/UiProvider';
import { ServicesContext } from '../../context/ServicesContext';
import { AppError } from '../../data/errors/AppError';
import DialogHost from '../../dev/fakes/ui/DialogHost';
import { createTestContext } from '../../test/createTestContext';
import { pressButton } from '../../test/renderApp';
import { useAction } from './useAction';

const Stack = createNativeStackNavigator();

type Props = {
  action: () => Promise<string>;
  undo?: (id: string) => Promise<unknown>;
};

function DeleteButton({ action, undo }: Props) {
  const { run } = useAction();
  return (
    <Button
      label="Delete"
      onPress={() => {
        run(action, {
          successMessage: 'Deleted',
          errorTitle: 'Not deleted',
          undo,
        });
      }}
    />
  );
}

async function renderButton(props: Props) {
  const { services } = await createTestContext();
  await render(
    <ServicesContext value={services}>
      <UiProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Entry">
              {() => <DeleteButton {...props} />}
            </Stack.Screen>
            <Stack.Screen name="Unlock">
              {() => <Text>Unlock screen</Text>}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </UiProvider>
      <DialogHost services={services} />
    </ServicesContext>,
  );
}

test('ignores a second press while the action is running', async () => {
  const action = jest.fn(() => new Promise<string>(() => {}));
  await renderButton({ action });

  await pressButton('Delete');
  await pressButton('Delete');

  expect(action).toHaveBeenCalledTimes(1);
});

test('shows a failure in an alert', async () => {
  await renderButton({ action: () => Promise.reject(new Error('disk full')) });

  await pressButton('Delete');

  expect(await screen.findByText('Not deleted')).toBeOnTheScreen();
});

test('offers the unlock when a purchase is required', async () => {
  const error = new AppError('purchaseRequired', 'the free period has ended');
  await renderButton({ action: () => Promise.reject(error) });

  await pressButton('Delete');
  await pressButton('See the unlock');

  expect(await screen.findByText('Unlock screen')).toBeOnTheScreen();
});

test('Undo receives the result of the action', async () => {
  const undo = jest.fn(async () => undefined);
  await renderButton({ action: async () => 'entry-1', undo });

  await pressButton('Delete');
  await pressButton('Undo');

  expect(undo).toHaveBeenCalledWith('entry-1');
});
