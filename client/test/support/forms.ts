import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

export const findButton = (name) => screen.findByRole("button", { name });

export async function pressButton(name) {
  await userEvent.press(await findButton(name));
}

/** Replaces the text of fields, by their labels. */
export async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}
