const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const hasServer = /^https?:\/\/[^/?#@\s]+\/?$/.test(apiUrl);

// The address is compiled into the bundle, so code cached for another server must not be reused.
config.cacheVersion += apiUrl;

// Only here is the platform known: the web app needs no address.
config.resolver.resolveRequest = (context, name, platform) => {
  if (['ios', 'android'].includes(platform) && !hasServer) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the server's address, like https://parkering.example.no, " +
        'or run `npm run mobile` for the demo.',
    );
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
