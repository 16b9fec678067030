import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { photoEndpoints } from "@outlend/shared/contracts/photos";
import { screen, userEvent } from "@testing-library/react-native";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aPhoto } from "../server/photos";
import { fillIn, findButton, pressButton } from "../support/forms";
import { openBooking } from "./openBooking";

const server = memoryServerForEachTest();
const photo = aPhoto();
let booking;

beforeEach(async () => {
  server.on(photoEndpoints.upload, photo);
  booking = await openBooking(server, { state: "returned", role: "lister" });
  booking.on(bookingEndpoints.report, { state: "disputed" });
  await pressButton("Report issue");
});

async function describeDamage() {
  await userEvent.press(screen.getByRole("radio", { name: "The outfit is damaged" }));
  await fillIn({ "What happened?": "The zip is torn." });
  await pressButton("Take photo");
  await findButton("Remove photo 1");
}

test("a report needs a reason", async () => {
  await pressButton("Send report");

  expect(await screen.findByText("Choose what went wrong.")).toBeOnTheScreen();
});

test("an outfit that is back can't be reported as missing", () => {
  expect(screen.getByRole("radio", { name: "The outfit is damaged" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: /hasn't come back/ })).not.toBeOnTheScreen();
});

test("someone who felt unsafe is offered help straight away", async () => {
  await userEvent.press(screen.getByRole("radio", { name: "I felt unsafe" }));

  expect(await findButton(/Emergency: 000/)).toBeOnTheScreen();
});

test("a report goes to a moderator with its photo", async () => {
  await describeDamage();

  await pressButton("Send report");

  await screen.findByText("Sent to a moderator");
  expect(server.callsTo(bookingEndpoints.report)[0].body).toEqual({
    reason: "damaged",
    details: "The zip is torn.",
    photoIds: [photo.id],
  });
});

test("a report that failed is sent again without uploading its photo twice", async () => {
  server.on(bookingEndpoints.report, refuse("unavailable", "Try again shortly."));
  await describeDamage();
  await pressButton("Send report");
  await screen.findByText("Try again shortly.");
  booking.on(bookingEndpoints.report, { state: "disputed" });

  await pressButton("Send report");

  await screen.findByText("Sent to a moderator");
  expect(server.callsTo(photoEndpoints.upload)).toHaveLength(1);
});

test("leaving the booking with a half-written report asks first", async () => {
  await fillIn({ "What happened?": "The zip" });
  await pressButton("Close");

  await pressButton("Back");

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});
