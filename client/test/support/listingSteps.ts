import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { fillIn, findButton, pressButton } from "./forms";

/** Chooses a value, by its key, in the size or colour picker. */
export async function pick(label, value) {
  if (Platform.OS === "ios") await pressButton(new RegExp(`^${label}:`));
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  if (Platform.OS === "ios") await pressButton("Done");
}

export async function reachDetails() {
  fireEvent.press(await findButton("Choose photos"));
  await screen.findByLabelText("Cover photo");
  await pressButton("Next");
}

export async function reachPrice() {
  await reachDetails();
  await fillIn({ Title: "Velvet mini" });
  await pick("Size", "10");
  await pick("Colour", "red");
  await pressButton("Next");
}

export async function reachDates() {
  await reachPrice();
  await fillIn({ "Price a day": "7,50" });
  await pressButton("Next");
}

export async function reachPreview() {
  await reachDates();
  await pressButton("Next");
}

export async function confirmAndPublish() {
  await userEvent.press(await screen.findByRole("checkbox"));
  await pressButton("Publish");
}
