// The stand-in as a process of its own, for several servers to share. Prints its URL.
import { startStandIn } from './server.js';

const { url } = await startStandIn({
  dataDir: process.env.DATA_DIR,
  port: Number(process.env.PORT ?? 0),
});
console.log(url);
