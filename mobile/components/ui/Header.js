import { PRODUCT_NAME } from '@naboplass/domain/product';
import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChrome } from '../../hooks/useChrome';
import { brandAlpha, sizes, spacing } from '../../theme';
import Frosted from './Frosted';
import IconButton from './IconButton';
import Logo from './Logo';
import Pinned from './Pinned';
import RaisedButton from './RaisedButton';
import Text from './Text';

/**
 * The logo and wordmark, or with a `title` a way back. `action` is `{icon, label, onPress}`, or has a
 * `title` to show in place of the unseen `label`.
 */
export default function Header({ title, action, onBack }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const { top } = useChrome();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
  const Action = action?.title ? RaisedButton : IconButton;

  return (
    <View style={[styles.header, { height: top }]}>
      <Frosted>
        <LinearGradient colors={[brandAlpha(0.5), brandAlpha(0)]} style={StyleSheet.absoluteFill} />
      </Frosted>
      <Pinned style={[styles.bar, title === undefined && styles.branded]}>
        {title === undefined ? (
          <Logo />
        ) : (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack ?? goBack} />
        )}
        <Text
          heading
          aria-level={1}
          variant={title === undefined ? 'wordmark' : 'title'}
          color="wordmark"
          numberOfLines={1}
          allowFontScaling={title !== undefined}
          style={title === undefined ? styles.wordmark : styles.title}
        >
          {title ?? PRODUCT_NAME}
        </Text>
        {action && <Action {...action} />}
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 10,
    justifyContent: 'flex-end',
  },
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  branded: { paddingLeft: spacing.card, gap: spacing.sm },
  wordmark: { flexGrow: 1, flexShrink: 0 },
  title: { flex: 1 },
});
