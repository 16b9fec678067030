import { screen, userEvent } from "@testing-library/react-native";
import { fillIn } from "./forms";

export const fillInCard = (number = "4242424242424242") =>
  fillIn({ "Card number": number, Expiry: "1245", "Security code": "123" });

async function tickChecklist() {
  for (const check of await screen.findAllByRole("checkbox")) await userEvent.press(check);
}

/** Everything that checkout asks for, short of sending it. */
export async function fillInCheckout(cardNumber) {
  await userEvent.press(await screen.findByText("Campus library"));
  await tickChecklist();
  await fillInCard(cardNumber);
}
