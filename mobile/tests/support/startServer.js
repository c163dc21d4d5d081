const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  globalThis.server = fork(require.resolve('../../../testing/serve.js'));
  [process.env.EXPO_PUBLIC_API_URL] = await once(globalThis.server, 'message');
};
