import { createContext } from 'react';
import { View } from 'react-native';

const PINNED_MAX_SCALE = 1.4;
export const MaxScaleContext = createContext(undefined);

/** A View that does not scroll away. Its text grows only so far, which leaves room for the page. */
export default function Pinned(props) {
  return (
    <MaxScaleContext value={PINNED_MAX_SCALE}>
      <View {...props} />
    </MaxScaleContext>
  );
}
