import { Appearance } from 'react-native';

/** The app has one light theme. In dark mode, Android's pickers would write white on our white. */
export const keepLight = () => Appearance.setColorScheme('light');
