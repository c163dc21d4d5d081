import { randomUUID } from 'expo-crypto';
import { hideMessage, showMessage } from 'react-native-flash-message';
import { colors, type } from '../theme';

const SHOWN_MS = 6000;

const events = new EventTarget();
const emit = (name, detail) => events.dispatchEvent(new CustomEvent(name, { detail }));

const on = (name) => (handler) => {
  const listener = ({ detail }) => handler(detail);
  events.addEventListener(name, listener);
  return () => events.removeEventListener(name, listener);
};

/** In a browser a notification is a banner inside the page, which needs no permission. */
export const pushChannel = {
  async register() {},
  onReceive: on('receive'),
  onOpen: on('open'),

  async show({ title, body, ...data }) {
    const notice = { ...data, id: randomUUID() };
    showMessage({
      message: title,
      description: body,
      backgroundColor: colors.brand,
      textStyle: { ...type.body, color: colors.onBrand },
      duration: SHOWN_MS,
      onPress: () => emit('open', notice),
    });
    emit('receive', notice);
  },

  clear: async () => hideMessage(),
};
