module.exports = async () => globalThis.server.disconnect();
