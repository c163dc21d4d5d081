import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import Button from './Button';
import IconButton from './IconButton';
import Pinned, { MaxScaleContext } from './Pinned';
import Text from './Text';

/**
 * A modal card, shown while it is mounted. So that no typing is lost, a tap beside it does not close
 * it, and while it `isDirty` it asks first.
 */
export default function Dialog({ title, isDirty, onClose, footer, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [isAsking, setIsAsking] = useState(false);
  const handleClose = () => (isDirty ? setIsAsking(true) : onClose());

  const question = (
    <>
      <Text role="alert" variant="bodyStrong" center>
        {t('common.discardQuestion')}
      </Text>
      <Button variant="destructive" title={t('common.discard')} onPress={onClose} />
      <Button
        variant="secondary"
        title={t('common.keepEditing')}
        onPress={() => setIsAsking(false)}
      />
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={handleClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.card,
            { marginTop: top + spacing.card, marginBottom: bottom + spacing.card },
          ]}
        >
          <Pinned style={styles.header}>
            <Text variant="title" heading style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              variant="grey"
              color="secondary"
              label={t('common.close')}
              onPress={handleClose}
            />
          </Pinned>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {/* The button that opened it may stand in a pinned bar. */}
            <MaxScaleContext value={undefined}>{children}</MaxScaleContext>
          </ScrollView>
          {footer ? <Pinned style={styles.footer}>{isAsking ? question : footer}</Pinned> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: sizes.column - 2 * spacing.card,
    flexShrink: 1,
    borderRadius: radii.modal,
    backgroundColor: colors.page,
    ...shadows.modal,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.field,
    paddingLeft: spacing.gutter,
  },
  title: { flex: 1 },
  content: { gap: spacing.field, paddingHorizontal: spacing.gutter, paddingBottom: spacing.field },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.card,
  },
});
