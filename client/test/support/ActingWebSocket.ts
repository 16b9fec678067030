import { act } from "@testing-library/react-native";
import { WebSocket } from "ws";

/** Node's socket, with the renders that its events cause made known to React. */
export class ActingWebSocket extends WebSocket {
  emit(...event) {
    let heard;
    act(() => {
      heard = super.emit(...event);
    });
    return heard;
  }
}
