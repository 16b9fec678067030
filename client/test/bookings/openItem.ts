import { itemEndpoints } from "@outlend/shared/contracts/items";
import { act, screen } from "@testing-library/react-native";
import { NOW } from "../server/bookings";
import { anItem } from "../server/items";
import { pressDay } from "../support/calendar";

export async function openItem(server, fields = {}) {
  const item = anItem(fields);
  server.on(itemEndpoints.get, item);
  const app = await server.open(`/item/${item.id}`, { now: NOW });
  await screen.findByText("About this outfit");
  // The carousel chooses which photos to draw a frame after it mounts.
  await act(() => new Promise(requestAnimationFrame));
  return { ...app, item };
}

export const requestButton = () => screen.getByRole("button", { name: "Request" });

export async function pickDates(first, last) {
  await pressDay(first);
  await pressDay(last);
}
