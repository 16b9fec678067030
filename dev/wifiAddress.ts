import { networkInterfaces } from "node:os";

/** Containers, virtual machines and VPNs, none of which a phone can reach. */
const VIRTUAL_INTERFACE = /^(docker|br|veth|virbr|vmnet|vmware|vbox|utun|tun|wg|tailscale)/i;

/** This computer's address on the network that a phone shares with it. */
export function wifiAddress(): string {
  const address = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return address?.address ?? "localhost";
}
