import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { openBrowse } from "../search/browse";
import { memoryServerForEachTest } from "../server/memoryServer";
import { pressButton } from "../support/forms";

const server = memoryServerForEachTest();

describe.each([
  { overlay: "a sheet", open: () => openBrowse(server), button: "Filters", title: /^Filters$/ },
  {
    overlay: "a dialog",
    open: () => server.open("/profile"),
    button: "Sign out",
    title: /^Sign out/,
  },
])("$overlay", ({ open, button, title }) => {
  async function show() {
    const app = await open();
    await pressButton(button);
    return { ...app, heading: await screen.findByRole("heading", { name: title }) };
  }

  test("hides the screen behind it from a screen reader", async () => {
    await show();

    expect(screen.queryByRole("tab", { name: "Browse" })).not.toBeOnTheScreen();
  });

  test("moves a screen reader to its title", async () => {
    const { moveTo } = (await show()).services.screenReader;

    await waitFor(() => expect(moveTo.mock.lastCall?.[0].props.children).toMatch(title));
  });

  test("gives the screen back on VoiceOver's escape gesture", async () => {
    const { heading } = await show();

    fireEvent(heading, "accessibilityEscape");

    expect(await screen.findByRole("tab", { name: "Browse" })).toBeOnTheScreen();
  });
});

test.each([
  ["a sheet", "Filters", "Filters"],
  ["the campus picker", /^Distances from/, "Find outfits near"],
])("%s makes way for a screen that a link opens", async (_overlay, button, title) => {
  await openBrowse(server);
  await pressButton(button);
  await screen.findByRole("heading", { name: title });

  act(() => router.navigate("/notifications"));

  await screen.findByRole("heading", { name: "Notifications" });
  expect(screen.queryByText(title, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
