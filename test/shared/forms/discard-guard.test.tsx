import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import Joi from 'joi';
import { createRequiredTextSchema, FormTextField, useDiscardGuard, useJoiForm } from '@/shared/forms';
import { Button, Header, Screen, Text } from '@/shared/ui';
import { pressButton } from '../../support/controls';
import { renderPrimitive } from '../render-primitive';

const Stack = createNativeStackNavigator();
const schema = Joi.object({ name: createRequiredTextSchema('Enter a name.') });

const HomeScreen = () => <Text>Home</Text>;

function FormScreen() {
  const { control, formState, handleSubmit } = useJoiForm(schema, { name: '' });
  const guard = useDiscardGuard(formState.isDirty);
  return (
    <Screen
      header={<Header leading="close" />}
      footer={<Button label="Save" onPress={handleSubmit(() => guard.leave())} />}
    >
      <FormTextField control={control} name="name" label="Name" />
      {guard.sheet}
    </Screen>
  );
}

beforeEach(() => {
  renderPrimitive(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

test('an unchanged form closes without asking', async () => {
  await pressButton('Close');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('Keep editing retains what was typed', async () => {
  await userEvent.paste(screen.getByLabelText('Name'), 'Otto');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Otto');
});

test('Discard closes a changed form', async () => {
  await userEvent.paste(screen.getByLabelText('Name'), 'Otto');
  await pressButton('Close');
  await pressButton('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('saving closes a changed form without asking', async () => {
  await userEvent.paste(screen.getByLabelText('Name'), 'Otto');
  await pressButton('Save');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('an invalid form shows its error and stays open', async () => {
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});
