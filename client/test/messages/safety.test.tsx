import { conversationEndpoints } from "@outlend/shared/contracts/messages";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { tipFor } from "@/content/tips";
import { memoryServerForEachTest } from "../server/memoryServer";
import { aMessage } from "../server/messages";
import { aPhoto } from "../server/photos";
import { aPage } from "../server/stores";
import { findButton, pressButton } from "../support/forms";
import { sendFrame } from "../support/socket";
import { cutSocket, openThread, serveMessages, type } from "./thread";

const server = memoryServerForEachTest();

const WARNING = /Keep the chat here/;
const aPhotoMessage = () => aMessage({ body: "", photoUrl: aPhoto().url });
const hidden = (message) => ({ ...message, body: "", hidden: true });

test("a safety reminder is above the first message", async () => {
  const { title } = tipFor("firstMessage", { role: "borrower", under18: false });
  await openThread(server, { messages: [aMessage({ body: "Hello" })] });

  const [upper, lower] = screen.getAllByText(new RegExp(`^(Hello|${title})$`));

  expect(upper).toHaveTextContent(title);
  expect(lower).toHaveTextContent("Hello");
});

test("VoiceOver reads the warning out while the student types", async () => {
  await openThread(server);
  const platform = jest.replaceProperty(Platform, "OS", "ios");

  await type("call me 0400…");
  platform.restore();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(WARNING),
    { queue: true },
  );
});

test("typing a phone number warns before it is sent", async () => {
  await openThread(server);

  await type("call me 0400…");

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test("sizes, dates and prices raise no warning", async () => {
  await openThread(server);

  await type("size 10, 10-12 June, $22.50");

  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});

test("a flagged message warns the person who gets it", async () => {
  await openThread(server, { messages: [aMessage({ body: "call me 0400…", flagged: true })] });

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test("typing an invitation home cautions the writer", async () => {
  await openThread(server);

  await type("Come to my place and try it on");

  expect(await screen.findByText(/Never meet at a home/)).toBeOnTheScreen();
});

test("an invitation home cautions the person who gets it", async () => {
  await openThread(server, { messages: [aMessage({ body: "Come to my place and try it on" })] });

  expect(screen.getByText(/Never meet at a home/)).toBeOnTheScreen();
});

test("a message that a moderator hid says so", async () => {
  await openThread(server, { messages: [aMessage({ body: "", hidden: true })] });

  expect(screen.getByText("Removed by a moderator")).toBeOnTheScreen();
});

test("a message leaves an open chat when a moderator hides it", async () => {
  const message = aMessage();
  await openThread(server, { messages: [message] });

  serveMessages(server, [hidden(message)]);
  await sendFrame(server, "message:update", hidden(message));

  expect(await screen.findByText("Removed by a moderator")).toBeOnTheScreen();
});

test("a message hidden while its page is on the way arrives hidden", async () => {
  const [first, missed, latest] = [1, 2, 3].map((position) =>
    aMessage({ position, body: `Message ${position}` }),
  );
  await openThread(server, { messages: [first] });
  const mend = await cutSocket(server);
  const heldPages = [];
  server.on(conversationEndpoints.messages, () => new Promise((send) => heldPages.push(send)));
  mend();
  await waitFor(() => expect(heldPages).not.toEqual([]));
  await sendFrame(server, "message:update", hidden(missed));
  await sendFrame(server, "message:new", latest);
  await screen.findByText(latest.body);

  for (const send of heldPages) send(aPage(missed));

  expect(await screen.findByText("Removed by a moderator")).toBeOnTheScreen();
});

test("a message hidden while the line was down leaves once it is back", async () => {
  const message = aMessage();
  await openThread(server, { messages: [message] });
  const mend = await cutSocket(server);

  serveMessages(server, [hidden(message)]);
  mend();

  expect(await screen.findByText("Removed by a moderator")).toBeOnTheScreen();
});

test("their photo is blurred until tapped", async () => {
  await openThread(server, { messages: [aPhotoMessage()] });
  expect(screen.getByLabelText("Blurred photo").props.blurRadius).toBeGreaterThan(0);

  await pressButton("Show blurred photo");

  expect(screen.getByLabelText("Photo")).toHaveProp("blurRadius", 0);
});

test("a second tap opens the photo over the whole screen", async () => {
  await openThread(server, { messages: [aPhotoMessage()] });
  await pressButton("Show blurred photo");

  await pressButton("Open photo");

  expect(await screen.findByLabelText("Photo 1 of 1, full screen")).toBeOnTheScreen();
});

test("a photo can be reported without being seen", async () => {
  await openThread(server, { messages: [aPhotoMessage()] });

  await pressButton("Report photo");

  expect(await findButton(/Report this message/)).toBeOnTheScreen();
});

test("one tap on their message offers to report it or block them", async () => {
  await openThread(server, { messages: [aMessage({ body: "Come to mine" })] });

  await userEvent.press(screen.getByText("Come to mine"));

  expect(await findButton(/Report this message/)).toBeOnTheScreen();
  expect(await findButton(/Block Zoe/)).toBeOnTheScreen();
});

test("the shield offers to report the person", async () => {
  await openThread(server);

  await pressButton("Report or block");

  expect(await findButton(/Report Zoe K\./)).toBeOnTheScreen();
});

test("before a reply, the composer counts the messages left and takes no photos", async () => {
  await openThread(server, { firstMessagesLeft: 2 });

  expect(screen.getByText(/^2 messages left/)).toBeOnTheScreen();
  expect(await findButton("Add a photo")).toBeDisabled();
});

test("with no first messages left, Send waits for a reply", async () => {
  await openThread(server, { firstMessagesLeft: 0 });

  await type("Hello?");

  expect(screen.getByText("You can send more once Zoe K. replies.")).toBeOnTheScreen();
  expect(await findButton("Send")).toBeDisabled();
});

test.each([
  ["you_blocked", "You blocked Zoe K."],
  ["unavailable", "Zoe K. isn't available"],
  ["suspended", "Zoe K. has been suspended"],
  ["deleted", "This account has been deleted"],
])("a thread closed as %s explains in place of the composer", async (closed, explanation) => {
  await openThread(server, { closed });

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});
