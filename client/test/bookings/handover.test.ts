import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { fillIn, findButton, pressButton } from "../support/forms";
import { openBooking } from "./openBooking";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const server = memoryServerForEachTest();

async function enterCode(code) {
  await fillIn({ "Handover code": code });
  await pressButton("Handed over");
}

test("the lister can copy the code", async () => {
  await openBooking(server, { state: "accepted", role: "lister" });

  await pressButton("Copy code");

  expect(setStringAsync).toHaveBeenCalledWith("0427");
});

test("three digits can't be sent", async () => {
  await openBooking(server, { state: "accepted" });

  await fillIn({ "Handover code": "042" });

  expect(await findButton("Handed over")).toBeDisabled();
});

test("the right code, pasted with spaces, hands the outfit over", async () => {
  const booking = await openBooking(server, { state: "accepted" });
  booking.on(bookingEndpoints.handover, { state: "handed_over" });

  await enterCode(" 04 27");

  expect(await findButton("Returned")).toBeOnTheScreen();
  expect(server.callsTo(bookingEndpoints.handover)[0].body).toEqual({ code: "0427" });
});

test("a wrong code says so, and empties the boxes", async () => {
  const message = "That isn't the code. You have 4 tries left.";
  await openBooking(server, { state: "accepted" });
  server.on(bookingEndpoints.handover, refuse("invalid_input", message, { code: message }));

  await enterCode("1111");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Handover code")).toHaveDisplayValue("");
});

test("a locked code takes the borrower's boxes away", async () => {
  await openBooking(server, { state: "accepted", codeLocked: true });

  expect(screen.queryByLabelText("Handover code")).not.toBeOnTheScreen();
});

test("the lister replaces a locked code", async () => {
  const booking = await openBooking(server, {
    state: "accepted",
    role: "lister",
    codeLocked: true,
  });
  booking.on(bookingEndpoints.newCode, { codeLocked: false, handoverCode: "9051" });

  await pressButton("Get a new code");

  expect(await screen.findByLabelText("Code 9 0 5 1")).toBeOnTheScreen();
});
