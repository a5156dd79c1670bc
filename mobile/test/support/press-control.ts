import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}
