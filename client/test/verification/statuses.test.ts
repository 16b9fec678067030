import { verificationEndpoints } from "@outlend/shared/contracts/verification";
import { screen, waitFor } from "@testing-library/react-native";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aVerification } from "../server/verification";
import { findButton, pressButton } from "../support/forms";
import { setStatus, submitPhotos } from "./verify";

const server = memoryServerForEachTest();
beforeEach(() => setStatus(server, "none"));

test("a match says so and leads to Browse", async () => {
  const app = await server.open("/verify");

  await submitPhotos();

  await screen.findByText("You're verified");
  await waitFor(() => expect(app.pathname()).toBe("/"));
});

test("an unsure match says that a moderator will look", async () => {
  server.on(verificationEndpoints.submit, aVerification({ status: "pending" }));
  await server.open("/verify");

  await submitPhotos();

  expect(await screen.findByText("A moderator is taking a look")).toBeOnTheScreen();
});

test("a retry that fails shows the retries now left", async () => {
  setStatus(server, "failed", { retriesLeft: 2 });
  server.on(verificationEndpoints.submit, aVerification({ status: "failed", retriesLeft: 1 }));
  await server.open("/verify");

  await pressButton("Try again");
  await submitPhotos();

  expect(await screen.findByText("1 retry left today")).toBeOnTheScreen();
});

test("a moderator's reason is shown", async () => {
  setStatus(server, "failed", { rejectionReason: "The card is blurry." });

  await server.open("/verify");

  expect(await screen.findByText("A moderator said: “The card is blurry.”")).toBeOnTheScreen();
});

test("with no retries left, it says when the next one comes", async () => {
  setStatus(server, "failed", { retriesLeft: 0, retryAt: "2035-06-02T03:10:00.000Z" });

  await server.open("/verify", { now: new Date("2035-06-01T03:10:00Z") });

  expect(await screen.findByText(/^Next retry tomorrow, /)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Try again" })).not.toBeOnTheScreen();
});

test("a status that didn't load can be asked for again", async () => {
  server.on(verificationEndpoints.get, refuse("internal"));
  await server.open("/verify");
  await screen.findByText("That didn't load");

  setStatus(server, "none");
  await pressButton("Try again");

  expect(await findButton("Take selfie")).toBeOnTheScreen();
});

test("the selfie and the ID photo are erased from the phone once sent", async () => {
  const app = await server.open("/verify");

  await submitPhotos();

  await waitFor(() => expect(app.services.camera.erase).toHaveBeenCalledTimes(2));
});
