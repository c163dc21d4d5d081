import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useChrome } from '../../hooks/useChrome';
import { colors, spacing } from '../../theme';
import ConnectionBanner from './ConnectionBanner';
import Header from './Header';
import Pinned from './Pinned';

/**
 * The header, the page and a `footer` that stays above the keyboard. Children fill the page from
 * edge to edge, under the header; `useChrome` says how much to clear. `background` is a theme key.
 */
export default function ScreenFrame({
  title,
  action,
  onBack,
  footer,
  background = 'listPage',
  children,
}) {
  const { isTab, bottom } = useChrome();
  const isInNavigator = Boolean(useContext(NavigationContext));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: colors[background] }]}
    >
      <Header title={title} action={action} onBack={onBack} />
      <View style={styles.page}>{children}</View>
      {!isTab && isInNavigator && (
        <ConnectionBanner
          style={[styles.banner, !footer && { marginBottom: bottom + spacing.sm }]}
        />
      )}
      {footer ? (
        <Pinned style={[styles.footer, { paddingBottom: bottom + spacing.field }]}>{footer}</Pinned>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  banner: { marginHorizontal: spacing.card, marginVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.field,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
});
