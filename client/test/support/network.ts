import axios, { AxiosError } from "axios";
import { setMaxListeners } from "node:events";

const sendOverHttp = axios.getAdapter("http");

let connected = true;
let appEnded = new AbortController();

function requireConnection() {
  if (!connected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

axios.defaults.adapter = async (config) => {
  const call = new AbortController();
  setMaxListeners(0, appEnded.signal);
  for (const signal of [appEnded.signal, config.signal]) {
    signal?.addEventListener("abort", () => call.abort());
  }
  requireConnection();
  const response = await sendOverHttp({ ...config, signal: call.signal });
  requireConnection();
  return response;
};

/** While it is down, no call goes out and no answer arrives. */
export function setNetwork(isConnected) {
  connected = isConnected;
}

/** Left alone, an ended app's calls would go on to set the next app online or offline. */
export function resetNetwork() {
  appEnded.abort();
  appEnded = new AbortController();
  connected = true;
}
