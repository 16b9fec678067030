import { photoEndpoints } from "@outlend/shared/contracts/photos";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { tipFor } from "@/content/tips";
import { fakeCamera } from "../fakes/camera";
import { never, refuse } from "../server/memoryServer";
import { aPhoto } from "../server/photos";
import { pressButton } from "../support/forms";
import { listingServerForEachTest } from "./listingServer";

const server = listingServerForEachTest();

test("the photo step has the photographing reminder", async () => {
  await server.open("/listing/new");

  const { title } = tipFor("photographing", { role: "lister", under18: false });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("a listing needs a photo to go on", async () => {
  await server.open("/listing/new");

  await pressButton("Next");

  expect(screen.getByText("Add at least one photo.")).toBeOnTheScreen();
});

test("the camera permission is explained before the phone asks", async () => {
  const camera = fakeCamera({ permission: "unasked" });
  await server.open("/listing/new", { services: { camera } });

  await pressButton("Take photo");
  await screen.findByText("Use your camera?");
  expect(camera.askPermission).not.toHaveBeenCalled();

  await pressButton("Continue");
  expect(await screen.findByLabelText("Cover photo")).toBeOnTheScreen();
});

test("a refused camera offers Settings", async () => {
  await server.open("/listing/new", { services: { camera: fakeCamera({ permission: "denied" }) } });

  await pressButton("Take photo");
  await pressButton("Open Settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a photo shows its progress while it uploads", async () => {
  server.on(photoEndpoints.upload, never);
  await server.open("/listing/new");

  await pressButton("Choose photos");

  expect(await screen.findByLabelText("Uploading")).toBeOnTheScreen();
});

test("a failed upload can be retried", async () => {
  server.on(photoEndpoints.upload, refuse("unavailable"));
  await server.open("/listing/new");
  await pressButton("Choose photos");
  await screen.findByText("A photo didn't upload");
  server.on(photoEndpoints.upload, aPhoto());

  await pressButton("Retry");

  expect(await screen.findByLabelText("Cover photo")).toBeOnTheScreen();
});

test("removing a photo takes its copy off the phone", async () => {
  const { services } = await server.open("/listing/new");
  await pressButton("Choose photos");
  await screen.findByLabelText("Cover photo");

  await pressButton("Remove photo");
  await pressButton("Remove");

  await screen.findByText(/Add up to 8 photos/);
  expect(services.draftPhotos.kept.size).toBe(0);
});
