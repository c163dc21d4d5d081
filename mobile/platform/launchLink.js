import { Linking } from 'react-native';

const isScreenLink = (url) => Boolean(url) && !/\/(auth|stripe-redirect)\b/.test(url);

// A link may arrive while the user is signed out; it waits here until there are screens to open.
let waiting = Linking.getInitialURL();
Linking.addEventListener('url', ({ url }) => {
  if (isScreenLink(url)) waiting = url;
});

export const linkOptions = {
  filter: isScreenLink,
  async getInitialURL() {
    const url = await waiting;
    return isScreenLink(url) ? url : null;
  },
};

export function forgetLink() {
  waiting = null;
}
