import { fireEvent, screen } from '@testing-library/react-native'

/** Waits until the button exists and is enabled. */
export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}
