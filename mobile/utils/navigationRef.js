import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen. Ready only while someone is signed in. */
export const navigationRef = createNavigationContainerRef();
