import { APP_SCHEME } from '@naboplass/domain/product';
import { createURL } from 'expo-linking';
import { linkOptions } from '../../platform/launchLink';
import { SERVER_URL } from '../../platform/serverUrl';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  ...linkOptions,
  prefixes: [`${APP_SCHEME}://`, createURL('/'), SERVER_URL],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_SCREENS) }, ...pathsOf(STACK_SCREENS) },
  },
};
