import { PRODUCT_NAME } from '@naboplass/domain/product';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { signIn } from '../../platform/signIn';
import { beginSession } from '../../store/session';
import { brandAlpha, colors, spacing } from '../../theme';
import Button from '../ui/Button';
import DemoNotice from '../ui/DemoNotice';
import LanguageToggle from '../ui/LanguageToggle';
import Logo from '../ui/Logo';
import Notice from '../ui/Notice';
import Pinned from '../ui/Pinned';
import Text from '../ui/Text';
import WelcomeBackdrop from './WelcomeBackdrop';

export default function WelcomeScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const enter = useAction(
    async () => {
      const token = await signIn(i18n.language);
      if (token) await dispatch(beginSession(token));
    },
    { inline: true },
  );

  return (
    <View style={styles.page}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.sky}>
        <LinearGradient colors={[brandAlpha(0.22), brandAlpha(0.02)]} style={styles.sky}>
          <View style={[styles.brand, { paddingTop: top + spacing.section }]}>
            <Logo size={88} />
            <Text variant="wordmarkLarge" heading aria-level={1} allowFontScaling={false}>
              {PRODUCT_NAME}
            </Text>
            <Text variant="row" center>
              {t('auth.promise')}
            </Text>
            <LanguageToggle />
          </View>
          <WelcomeBackdrop />
        </LinearGradient>
      </ScrollView>
      <Pinned style={[styles.actions, { paddingBottom: bottom + spacing.gutter }]}>
        {enter.error && <Notice tone="error" text={t('errors.sign_in_failed')} />}
        <Button title={t('auth.signIn')} busy={enter.busy} onPress={enter.run} />
        <DemoNotice />
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  sky: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.field,
    paddingHorizontal: spacing.gutter,
  },
  actions: { gap: spacing.field, padding: spacing.gutter },
});
