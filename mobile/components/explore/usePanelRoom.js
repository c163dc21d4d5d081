import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useChrome } from '../../hooks/useChrome';
import { spacing } from '../../theme';
import { PANEL_INSET } from './results/ResultsPanel';

const USUAL_CONTROLS = 96;
// The heading and one card.
const LEAST_HALF = 220;

const measuring =
  (set) =>
  ({ nativeEvent: { layout } }) =>
    layout.height && set(layout.height);

/** Shares the page's height between the search controls, the map and the results panel. */
export function usePanelRoom() {
  const chrome = useChrome();
  const window = useWindowDimensions();
  const [page, setPage] = useState(window.height);
  const [controls, setControls] = useState(USUAL_CONTROLS);
  const top = chrome.top + spacing.xs;
  const bottom = chrome.bottom + PANEL_INSET;
  const full = Math.max(0, page - top - controls - spacing.xs - bottom);
  const half = Math.min(full, Math.max(LEAST_HALF, Math.round(full * 0.46)));
  return {
    top,
    panel: { bottom, half, full },
    mapPadding: { top: top + controls, bottom: bottom + half },
    onPageLayout: measuring(setPage),
    onControlsLayout: measuring(setControls),
  };
}
