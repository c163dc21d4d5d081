import { ScrollView } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle';
import { useRefresh } from '../../hooks/useRefresh';
import ScreenFrame from './ScreenFrame';
import Text from './Text';

/** A scrolling page. A tab has a `heading` in the page; any other screen has a `title`. */
export default function Screen({ heading, onRefresh, scrollRef, children, ...frame }) {
  const contentStyle = usePageStyle(frame.footer);
  const refreshControl = useRefresh(onRefresh);
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {heading && (
          <Text variant="title" heading>
            {heading}
          </Text>
        )}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
