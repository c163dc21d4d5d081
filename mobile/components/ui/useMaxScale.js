import { useContext } from 'react';
import { MaxScaleContext } from './Pinned';

/**
 * Props that limit how far a text or input grows: to `own`, else as far as its surroundings allow.
 * The web ignores the limit; through `dataSet` the browser tests apply it as a phone does.
 */
export function useMaxScale(own, dataSet) {
  const inherited = useContext(MaxScaleContext);
  const maxScale = own ?? inherited;
  return { maxFontSizeMultiplier: maxScale, dataSet: { ...dataSet, maxScale } };
}
