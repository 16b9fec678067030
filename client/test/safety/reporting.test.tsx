import { safetyEndpoints } from "@outlend/shared/contracts/safety";
import { screen, userEvent } from "@testing-library/react-native";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aContact, aReportReceipt } from "../server/safety";
import { aPage } from "../server/stores";
import { pressButton } from "../support/forms";

const server = memoryServerForEachTest();
const choose = (name) => userEvent.press(screen.getByRole("radio", { name }));
const details = () => screen.getByLabelText("What happened?");

async function openSheet() {
  const zoe = aContact();
  server.on(safetyEndpoints.listContacts, aPage(zoe));
  await server.open("/report-user");
  await pressButton(/Zoe K\./);
  return zoe;
}

async function startReport(answer = aReportReceipt()) {
  server.on(safetyEndpoints.report, answer);
  const zoe = await openSheet();
  await pressButton(/Report Zoe K\./);
  return zoe;
}

test("with nobody to report, the screen says who will show up", async () => {
  server.on(safetyEndpoints.listContacts, aPage());
  await server.open("/report-user");
  expect(await screen.findByText("No chats or bookings yet")).toBeOnTheScreen();
});

describe("a report", () => {
  test("sends the person, the reason and the details", async () => {
    const zoe = await startReport();
    await choose("Made me feel unsafe");
    await userEvent.paste(details(), "Asked where I live");
    await pressButton("Send report");

    await screen.findByText("Report sent");
    expect(server.callsTo(safetyEndpoints.report)).toMatchObject([
      { body: { kind: "user", targetId: zoe.id, reason: "unsafe", details: "Asked where I live" } },
    ]);
  });

  test("ends with word of what happens next", async () => {
    await startReport();
    await choose("Looks like a scam");
    await pressButton("Send report");
    expect(await screen.findByText(/A moderator will look into it/)).toBeOnTheScreen();
  });

  test("needs a reason", async () => {
    await startReport();
    await pressButton("Send report");
    expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen();
  });

  test("about something else needs a few words", async () => {
    await startReport();
    await choose("Something else");
    await pressButton("Send report");
    expect(await screen.findByText("Tell us a little about what happened.")).toBeOnTheScreen();
  });

  test("that fails keeps what was typed", async () => {
    await startReport(refuse("unavailable", "Try again shortly."));
    await choose("Looks like a scam");
    await userEvent.paste(details(), "Wanted a gift card");
    await pressButton("Send report");

    await screen.findByText("Try again shortly.");
    expect(details()).toHaveDisplayValue("Wanted a gift card");
  });

  test("that is half written survives closing the sheet", async () => {
    await startReport();
    await userEvent.paste(details(), "It started when");
    await pressButton("Close");
    await pressButton(/Zoe K\./);
    await pressButton(/Report Zoe K\./);
    expect(details()).toHaveDisplayValue("It started when");
  });
});

describe("a block", () => {
  test("is sent once confirmed", async () => {
    server.on(safetyEndpoints.block, undefined);
    const zoe = await openSheet();
    await pressButton(/Block Zoe K\./);
    await pressButton("Block");

    await screen.findByText("Zoe K. is blocked");
    expect(server.callsTo(safetyEndpoints.block)).toMatchObject([{ params: { id: zoe.id } }]);
  });

  test("first says what it does to bookings", async () => {
    await openSheet();
    await pressButton(/Block Zoe K\./);
    expect(screen.getByText(/Open requests between you are cancelled/)).toBeOnTheScreen();
  });

  test("that fails says so", async () => {
    server.on(safetyEndpoints.block, refuse("unavailable", "Try again shortly."));
    await openSheet();
    await pressButton(/Block Zoe K\./);
    await pressButton("Block");
    expect(await screen.findByText("Try again shortly.")).toBeOnTheScreen();
  });
});
