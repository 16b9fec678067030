import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { randomUUID } from "node:crypto";
import { memoryServerForEachTest } from "../server/memoryServer";
import { CONVERSATION_ID } from "../server/messages";
import { findButton, pressButton } from "../support/forms";
import { sendFrame } from "../support/socket";
import { setStatus, submitPhotos } from "./verify";

const server = memoryServerForEachTest();

async function headFromProfileTo(link, status = "none") {
  setStatus(server, status);
  const app = await server.open("/profile");
  await screen.findByText("Mia Nguyen");
  await act(async () => router.push(link));
  return app;
}

test.each(["none", "pending", "failed"])("a status of %s is sent to Verify", async (status) => {
  const app = await headFromProfileTo("/listing/new", status);

  await waitFor(() => expect(app.pathname()).toBe("/verify"));
});

test("verifying leads on to the screen that was wanted, with its query", async () => {
  const app = await headFromProfileTo("/edit-store?startDate=2035-06-11&endDate=2035-06-13");

  await submitPhotos();

  await waitFor(() =>
    expect(app.link()).toBe("/edit-store?startDate=2035-06-11&endDate=2035-06-13"),
  );
});

test("a link that started the app is followed after verifying", async () => {
  setStatus(server, "none");
  const app = await server.open(`/conversation/${CONVERSATION_ID}`);

  await submitPhotos();

  await waitFor(() => expect(app.link()).toBe(`/conversation/${CONVERSATION_ID}`));
});

test("going back after verifying doesn't pass through Verify", async () => {
  const app = await headFromProfileTo(`/conversation/${CONVERSATION_ID}`);
  await submitPhotos();
  await waitFor(() => expect(app.link()).toBe(`/conversation/${CONVERSATION_ID}`));

  await act(async () => router.back());

  await waitFor(() => expect(app.pathname()).toBe("/profile"));
});

test("Skip for now returns to the screen before the guarded one", async () => {
  const app = await headFromProfileTo("/listing/new");
  await findButton("Take selfie");

  await pressButton("Skip for now");

  await waitFor(() => expect(app.pathname()).toBe("/profile"));
});

test("Skip for now leads to Browse when a guarded link started the app", async () => {
  setStatus(server, "none");
  const app = await server.open("/listing/new");
  await findButton("Take selfie");

  await pressButton("Skip for now");

  await waitFor(() => expect(app.pathname()).toBe("/"));
});

test.each(["https://elsewhere.example", "//elsewhere.example"])(
  "a next link of %s leads to Browse instead",
  async (next) => {
    const app = await server.open(`/verify?next=${encodeURIComponent(next)}`);
    await screen.findByText("You're verified");

    await waitFor(() => expect(app.pathname()).toBe("/"));
  },
);

test("a moderator's approval moves a waiting student on", async () => {
  const app = await headFromProfileTo("/edit-store", "pending");
  await screen.findByText("A moderator is taking a look");

  setStatus(server, "verified");
  await sendFrame(server, "notification:new", {
    title: "You're verified",
    body: "You can now request, message and list.",
    data: { id: randomUUID(), topic: "account", link: "/" },
  });

  await waitFor(() => expect(app.pathname()).toBe("/edit-store"));
});
