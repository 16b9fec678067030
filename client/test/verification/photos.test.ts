import { verificationEndpoints } from "@outlend/shared/contracts/verification";
import { screen } from "@testing-library/react-native";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { findButton, pressButton } from "../support/forms";
import { setStatus, submitPhotos, takeBothPhotos } from "./verify";

const server = memoryServerForEachTest();
beforeEach(() => setStatus(server, "none"));

const NO_FACE = "We couldn't find a face on your ID.";
const noFaceOnId = refuse("invalid_input", NO_FACE, { idPhoto: NO_FACE });

test("the reminder says how long the photos are kept, before any is taken", async () => {
  await server.open("/verify");
  await findButton("Take selfie");

  expect(screen.getByText(/we delete them 30 days after the decision/)).toBeOnTheScreen();
});

test("the selfie uses the front camera and the ID the back", async () => {
  const app = await server.open("/verify");

  await takeBothPhotos();

  expect(app.services.camera.takePhoto.mock.calls).toEqual([["front"], ["back"]]);
});

test("backing out of the camera stays on the step", async () => {
  const app = await server.open("/verify");
  app.services.camera.takePhoto.mockResolvedValue(null);

  await pressButton("Take selfie");

  expect(screen.getByLabelText("Step 1 of 3")).toBeOnTheScreen();
});

test("the ID can be a saved photo", async () => {
  await server.open("/verify");
  await pressButton("Take selfie");

  await pressButton("Choose a saved photo");

  expect(await findButton("Submit")).toBeEnabled();
});

test("Back returns to the step before", async () => {
  await server.open("/verify");
  await takeBothPhotos();

  await pressButton("Back");

  expect(await findButton("Photograph ID")).toBeOnTheScreen();
});

test("photos can't be sent again while they are being matched", async () => {
  server.on(verificationEndpoints.submit, never);
  await server.open("/verify");

  await submitPhotos();

  expect(await findButton("Matching your photos…")).toBeDisabled();
});

test("a photo with no face must be retaken", async () => {
  server.on(verificationEndpoints.submit, noFaceOnId);
  await server.open("/verify");

  await submitPhotos();

  expect(await screen.findByText(NO_FACE)).toBeOnTheScreen();
  expect(await findButton("Submit")).toBeDisabled();
});

test("retaking that photo clears its problem", async () => {
  server.on(verificationEndpoints.submit, noFaceOnId);
  await server.open("/verify");
  await submitPhotos();
  await screen.findByText(NO_FACE);

  await pressButton("Retake ID photo");

  expect(screen.queryByText(NO_FACE)).not.toBeOnTheScreen();
  expect(await findButton("Submit")).toBeEnabled();
});

test("a failed send says why and keeps the photos", async () => {
  server.on(verificationEndpoints.submit, refuse("unavailable", "Try again in a minute."));
  await server.open("/verify");

  await submitPhotos();

  expect(await screen.findByText("Try again in a minute.")).toBeOnTheScreen();
  expect(await findButton("Submit")).toBeEnabled();
});

test("Submit is disabled offline", async () => {
  const app = await server.open("/verify");
  await takeBothPhotos();

  await app.setConnected(false);

  expect(await findButton("Submit")).toBeDisabled();
});
