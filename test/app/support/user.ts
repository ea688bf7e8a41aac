import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control once it is there and enabled. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

/** Replaces a field's text once the field is there. */
export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
