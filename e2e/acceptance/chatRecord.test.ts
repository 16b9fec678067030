import { screen } from "@testing-library/react-native";
import { send } from "@/test/messages/thread";
import { realServerForEachTest } from "../support/realServer";

const server = realServerForEachTest();

test("sending a phone number shows the warning, and the message is kept, flagged", async () => {
  const { id, borrower } = await server.run("aConversation");
  await server.open(`/conversation/${id}`, borrower);

  await send("call me 0400…");

  await screen.findByText(/^2 messages left/);
  expect(screen.getByText(/Keep the chat here/)).toBeOnTheScreen();
  expect(await server.run("rowsOf", "messages")).toMatchObject([
    { body: "call me 0400…", flagged: true },
  ]);
});
