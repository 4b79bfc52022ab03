// Field variants that are tested alone, in a screen of the real App's providers.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { createTestServices } from '../../../test/support/createTestServices';
import {
  emitDeviceEvent,
  enterText,
  pressControl,
  typeText,
} from '../../../test/support/renderApp';
import { createI18n } from '../../api/i18n/translator';
import { AppContext, loadAppContext } from '../../context/AppContext';
import { LengthField } from './LengthField';
import { OverlayHost } from './Overlay';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

const Stack = createNativeStackNavigator();

async function renderInScreen(element) {
  const i18n = createI18n('en');
  render(
    <I18nextProvider i18n={i18n}>
      <AppContext value={await loadAppContext(createTestServices(), i18n)}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Test">{() => <OverlayHost>{element}</OverlayHost>}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppContext>
    </I18nextProvider>,
  );
  await act(async () => undefined);
}

async function renderLengthField(props) {
  const handlers = { onCommit: jest.fn(), onAutomatic: jest.fn() };
  await renderInScreen(
    <LengthField
      label="Length"
      valueMm={100}
      rangeMm={{ min: 0, max: 4000 }}
      units="imperial"
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

test.each([
  ['reads a bare number as inches at the short scale', { scale: 'short' }, '10', 254],
  ['clamps the limit as it is displayed', {}, `13'-1 1/2"`, 4000],
  ['accepts a minus sign when its range does', { rangeMm: { min: -4000, max: 0 } }, '-2', -609.6],
])('LengthField %s', async (_title, props, text, expectedMm) => {
  const { onCommit } = await renderLengthField(props);
  await enterText('Length', text);
  expect(onCommit.mock.calls).toEqual([[expectedMm]]);
});

test.each([
  ['it is emptied', () => enterText('Length', '')],
  ['its button is pressed', () => pressControl('Set Length to automatic')],
])('LengthField returns to automatic when %s', async (_title, resetField) => {
  const { onAutomatic } = await renderLengthField();
  await resetField();
  expect(onAutomatic).toHaveBeenCalledTimes(1);
});

test('PickerField passes on the value of the option and shows a refusal', async () => {
  const options = [12, 16].map((value) => ({ value, label: `${value} in` }));
  await renderInScreen(
    <PickerField
      label="Spacing"
      value={12}
      options={options}
      onChange={(value) => `Refused ${value}`}
    />,
  );
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressControl('Spacing');
  await act(async () => fireEvent(screen.getByLabelText('Spacing'), 'valueChange', '1', 1));
  if (isWheel) await pressControl('Done');
  expect(screen.getByRole('alert')).toHaveTextContent('Refused 16');
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet', async () => {
    const onClose = jest.fn();
    await renderInScreen(<Sheet title="Layers" onClose={onClose} />);
    await emitDeviceEvent('hardwareBackPress');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('hiding the keyboard takes the focus from a field', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await renderLengthField();
    await typeText('Length', '5');
    await emitDeviceEvent('keyboardDidHide');
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
}
