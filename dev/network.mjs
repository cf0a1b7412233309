import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export const ALL_INTERFACES = '0.0.0.0';

// Containers, virtual machines and VPNs, whose addresses a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|vboxnet|veth|virbr|vmnet|wg)/i;

/** Returns the URL at which a phone on the same network reaches `port` of this computer. */
export function getLanUrl(port) {
  const lanAddress = Object.entries(networkInterfaces())
    .filter(([interfaceName]) => !VIRTUAL_INTERFACE_PATTERN.test(interfaceName))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return `http://${lanAddress?.address ?? 'localhost'}:${port}`;
}

export async function listenOnLan(server, port) {
  try {
    await once(server.listen(port, ALL_INTERFACES), 'listening');
  } catch (error) {
    throw new Error(`Port ${port} is not available (${error.code}). Free it, or set API_PORT to another port.`);
  }
}

export async function assertPortIsFree(port) {
  const server = createServer();
  await listenOnLan(server, port);
  await once(server.close(), 'close');
}
