import { screen, userEvent } from '@testing-library/react-native';

/** Presses the last button with this name, once useAction's double-tap guard has released it. */
export async function pressWhenEnabled(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await userEvent.press(buttons.at(-1));
}
