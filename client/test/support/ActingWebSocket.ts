import { act } from "@testing-library/react-native";
import { WebSocket } from "ws";

/** Node's socket, with the renders that its events cause made known to React. */
export class ActingWebSocket extends WebSocket {
  emit(name, ...details) {
    if (this.listenerCount(name) === 0) return super.emit(name, ...details);
    act(() => void super.emit(name, ...details));
    return true;
  }
}
