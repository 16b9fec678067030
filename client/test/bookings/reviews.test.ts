import { reviewEndpoints } from "@outlend/shared/contracts/reviews";
import { screen, userEvent } from "@testing-library/react-native";
import { NO_REVIEWS } from "../server/bookings";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aReview } from "../server/stores";
import { fillIn, findButton, pressButton } from "../support/forms";
import { openBooking } from "./openBooking";

const server = memoryServerForEachTest();
const TEXT_FIELD = "How did it go? (optional)";

const openCompleted = (reviews) =>
  openBooking(server, { state: "completed", reviews: { ...NO_REVIEWS, ...reviews } });

async function postReview(text) {
  await pressButton("Leave a review");
  await userEvent.press(screen.getByRole("radio", { name: "4 stars" }));
  await fillIn({ [TEXT_FIELD]: text });
  await pressButton("Post review");
}

test("a posted review shows as private until the other side posts", async () => {
  const booking = await openCompleted({ canPost: true });
  server.on(reviewEndpoints.post, ({ body }) => {
    const mine = aReview({ ...body, revealed: false });
    booking.change({ reviews: { ...NO_REVIEWS, mine } });
    return mine;
  });

  await postReview("Fitted well.");

  expect(await screen.findByLabelText("4 out of 5 stars")).toBeOnTheScreen();
  expect(screen.getByText(/Only you can see this/)).toBeOnTheScreen();
});

test("a review refused for contact details keeps its text", async () => {
  const message = "Leave out phone numbers.";
  await openCompleted({ canPost: true });
  server.on(reviewEndpoints.post, refuse("invalid_input", message, { text: message }));

  await postReview("Call 0491 570 156");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue("Call 0491 570 156");
});

test("a review that waits for yours is announced", async () => {
  await openCompleted({ canPost: true, theirsWaiting: true });

  expect(screen.getByText("Leave yours to read it.")).toBeOnTheScreen();
});

test("their review can be reported", async () => {
  await openCompleted({ theirs: aReview() });

  await pressButton("Report the review by Tom B.");

  expect(await findButton(/Report this review/)).toBeOnTheScreen();
});
