import { getWarnings } from "react-native-css-interop/test";
import { openBooking } from "../bookings/openBooking";
import { openItem } from "../bookings/openItem";
import { openThread, type } from "../messages/thread";
import { filterBy, openBrowse } from "../search/browse";
import { memoryServerForEachTest } from "../server/memoryServer";
import { aMessage } from "../server/messages";
import { nativeStylesForEachTest } from "./nativeStyles";

const server = memoryServerForEachTest();
nativeStylesForEachTest();

async function filterBrowse() {
  await openBrowse(server);
  await filterBy("Size", "Size 10");
}

async function typeInChat() {
  await openThread(server, { messages: [aMessage()] });
  await type("call me 0400…");
}

test.each([
  ["Browse", filterBrowse],
  ["an outfit", () => openItem(server)],
  ["a booking", () => openBooking(server)],
  ["a chat", typeInChat],
])("a phone draws every class on %s, and remounts nothing to do it", async (_screen, visit) => {
  const remountWarning = jest.spyOn(console, "log").mockClear();

  await visit();

  expect([...getWarnings().keys()]).toEqual([]);
  expect(remountWarning).not.toHaveBeenCalled();
});
