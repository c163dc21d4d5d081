import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { UsageError } from '../server/usageError.js';
import { expoTools } from './checkout.js';

const EXPO_PORT = process.env.EXPO_PORT || '8081';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home networks are mostly 192.168; the other private ranges are often a VPN or containers.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

/** What the demo needs in order to serve a phone on the local network. */
export async function preparePhone() {
  const expo = await expoTools();
  if (!expo)
    throw new UsageError("--phone needs the app's source. Run `npm run mobile` in a clone.");
  const lanAddress = process.env.LAN_ADDRESS || findLanAddress();
  if (!lanAddress) throw new UsageError('Found no local network. Join one, or set LAN_ADDRESS.');

  return {
    lanAddress,
    redirectUris: [`exp://${lanAddress}:${EXPO_PORT}/--/auth`],
    /** Runs Expo's dev server until it ends or `stopped` resolves. */
    async serveUntil(stopped, apiUrl) {
      console.log(
        `This opens ${apiUrl}, and Expo's port ${EXPO_PORT}, to everyone on the local network.`,
      );
      const devServer = expo.startDevServer({ lanAddress, port: EXPO_PORT, apiUrl });
      stopped.then(() => devServer.kill());
      const [code] = await once(devServer, 'exit');
      process.exitCode = code ?? 0;
    },
  };
}
