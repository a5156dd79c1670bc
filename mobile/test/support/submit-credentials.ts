import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './press-control.ts';

/** Fills in and submits the sign-in screen. */
export async function submitCredentials({ email, password }) {
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('button', 'Sign in');
}
