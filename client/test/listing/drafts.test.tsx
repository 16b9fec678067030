import { deploymentEndpoints } from "@outlend/shared/contracts/deployment";
import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { fakeCamera } from "../fakes/camera";
import { anAccount } from "../server/accounts";
import { never, refuse } from "../server/memoryServer";
import { aListing } from "../server/stores";
import { endApp } from "../support/endApp";
import { fillIn, pressButton } from "../support/forms";
import { confirmAndPublish, reachDetails, reachPreview } from "../support/listingSteps";
import { untilCached } from "../support/phoneStorage";
import { listingServerForEachTest } from "./listingServer";

const server = listingServerForEachTest();

async function restartOffline(link) {
  await untilCached("my-store");
  await endApp();
  server.on(deploymentEndpoints.health, never);
  return server.open(link, { connected: false });
}

async function leaveADraft() {
  await server.open("/listing/new");
  await reachDetails();
  await fillIn({ Title: "Linen suit" });
  await endApp();
}

test("a draft survives the app being ended, and opens at its step", async () => {
  await leaveADraft();
  await server.open("/my-store?group=draft");

  await pressButton(/Carry on from step 2/);

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Linen suit");
});

test("when Android ends the app with the camera open, the draft returns with the new photo", async () => {
  await server.open("/listing/new", {
    services: { camera: { ...fakeCamera(), takePhoto: never } },
  });
  await pressButton("Choose photos");
  await screen.findByLabelText("Cover photo");
  await pressButton("Take photo");
  await endApp();

  const camera = { ...fakeCamera(), recoverPhotos: async () => ["file:///cache/recovered.jpg"] };
  await server.open("/", { services: { camera } });

  expect(await screen.findByLabelText("Photo 2")).toBeOnTheScreen();
});

test("another account on the same phone doesn't see the draft", async () => {
  await leaveADraft();
  await AsyncStorage.removeItem("outlend.cache");
  server.on(accountEndpoints.get, anAccount({ id: randomUUID() }));

  await server.open("/my-store?group=draft");

  expect(await screen.findByText("List your first item")).toBeOnTheScreen();
});

test("Save draft ends among the drafts, where it is waiting", async () => {
  await server.open("/my-store");
  await pressButton("List an item");
  await reachDetails();

  await pressButton("Save draft");

  expect(await screen.findByText("Carry on from step 2")).toBeOnTheScreen();
});

test("a draft can be deleted", async () => {
  await leaveADraft();
  await server.open("/my-store?group=draft");

  await pressButton("Delete Linen suit");
  await pressButton("Delete draft");

  expect(await screen.findByText("List your first item")).toBeOnTheScreen();
});

test("a photo added offline waits, and uploads once the phone is back online", async () => {
  await server.open("/listing/new");
  const app = await restartOffline("/listing/new");
  await pressButton("Choose photos");
  await screen.findByText("Waiting");

  await app.setConnected(true);

  expect(await screen.findByLabelText("Cover photo")).toBeOnTheScreen();
});

test("offline, a draft still opens but can't be published", async () => {
  await server.open("/listing/new");
  await reachPreview();
  await restartOffline("/my-store?group=draft");

  await pressButton(/Carry on/);

  expect(await screen.findByRole("button", { name: "Publish" })).toBeDisabled();
  expect(screen.getByText(/saved on this phone/)).toBeOnTheScreen();
});

test("a photo whose upload has gone is uploaded again", async () => {
  const answers = [refuse("invalid_input", "Gone.", { photoIds: "Gone." }), aListing()];
  server.on(listingEndpoints.create, () => answers.shift());
  await server.open("/listing/new");
  await reachPreview();

  await confirmAndPublish();

  await screen.findByText("It's live!");
  const [first, second] = server.callsTo(listingEndpoints.create).map(({ body }) => body.photoIds);
  expect(second).toHaveLength(1);
  expect(second).not.toEqual(first);
});

test("publishing takes the draft's photos off the phone", async () => {
  const { services } = await server.open("/listing/new");
  await reachPreview();

  await confirmAndPublish();

  await screen.findByText("It's live!");
  expect(services.draftPhotos.kept.size).toBe(0);
});
