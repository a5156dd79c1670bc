import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { pressButton } from './press-control.ts';

const ANDROID_ACTIONS = { Done: 'dateSetAction', Clear: 'neutralButtonAction', Close: 'dismissedAction' };

/** Opens the picker of the field `label`, highlights `timestamp`, and leaves the picker through `button`. */
export async function pickDate(label, timestamp, button = 'Done') {
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: ANDROID_ACTIONS[button], timestamp, utcOffset: 60 });
  await pressButton(label);
  if (Platform.OS === 'ios') {
    const [picker] = screen.container.queryAll((element) => element.type === 'RNDateTimePicker');
    await fireEvent(picker, 'change', { nativeEvent: { timestamp, utcOffset: 60 } });
    await pressButton(button);
  }
}
