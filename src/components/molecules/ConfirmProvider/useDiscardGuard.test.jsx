import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { press } from '../../../testing';
import { ThemeProvider } from '../../../theme';
import { Button, ConfirmProvider, Screen, Text, useDiscardGuard } from '../..';

const Stack = createNativeStackNavigator();

function HomeScreen() {
  return <Text>Home</Text>;
}

function ChangedFormScreen() {
  const goBackAfterSave = useDiscardGuard(true);
  return <Screen title="Form" footer={<Button label="Save" onPress={goBackAfterSave} />} />;
}

function renderChangedForm() {
  render(
    <ThemeProvider>
      <ConfirmProvider>
        <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Form" component={ChangedFormScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </ConfirmProvider>
    </ThemeProvider>,
  );
}

test('Keep editing stays on the form', async () => {
  renderChangedForm();

  await press('Back');
  await press('Keep editing');

  expect(screen.getByRole('heading', { name: 'Form' })).toBeOnTheScreen();
});

test('Discard leaves the form', async () => {
  renderChangedForm();

  await press('Back');
  await press('Yes, discard');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('saving leaves the form without a question', async () => {
  renderChangedForm();

  await press('Save');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
