import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { ServicesContext } from '../../context/ServicesContext';
import DialogHost from '../../dev/fakes/ui/DialogHost';
import { createTestContext } from '../../test/createTestContext';
import { pressButton } from '../../test/renderApp';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Screen variant="tab" title="List" />;
}

function DirtyFormScreen() {
  const { leave } = useDiscardGuard(true);
  return (
    <Screen
      variant="modal"
      title="Form"
      footer={<Button label="Save" onPress={leave} />}
    />
  );
}

beforeEach(async () => {
  const { services } = await createTestContext();
  await render(
    <ServicesContext value={services}>
      <NavigationContainer
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={DirtyFormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      <DialogHost services={services} />
    </ServicesContext>,
  );
});

test('stays on the form when the user keeps editing', async () => {
  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('leaves the form when the user discards', async () => {
  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await screen.findByText('List')).toBeOnTheScreen();
  expect(screen.queryByText('Form')).toBeNull();
});

test('leaves without asking after a save', async () => {
  await pressButton('Save');

  expect(screen.queryByText('Form')).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
