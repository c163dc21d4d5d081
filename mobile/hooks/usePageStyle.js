import { spacing } from '../theme';
import { useChrome } from './useChrome';

/** The content style of a scrolling page, clear of the header and of the tab bar or home bar. */
export function usePageStyle(hasFooter) {
  const { top, bottom } = useChrome();
  return {
    flexGrow: 1,
    gap: spacing.card,
    paddingHorizontal: spacing.card,
    paddingTop: top + spacing.field,
    paddingBottom: spacing.card + (hasFooter ? 0 : bottom),
  };
}
