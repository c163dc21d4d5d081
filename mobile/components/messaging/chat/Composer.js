import { MAX_MESSAGE_LENGTH } from '@naboplass/domain/schemas/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';
import { errorText } from '../../../utils/feedback';
import IconButton from '../../ui/IconButton';
import Notice from '../../ui/Notice';
import Stack from '../../ui/Stack';
import TextField from '../../ui/TextField';
import { useComposer } from './useComposer';

export default function Composer({ conversationId }) {
  const { t } = useTranslation();
  const { text, length, isTooLong, canSend, error, setText, send } = useComposer(conversationId);

  return (
    <Stack gap="sm">
      {isTooLong && (
        <Notice
          tone="error"
          text={t('messaging.chat.tooLong', { length, max: MAX_MESSAGE_LENGTH })}
        />
      )}
      {error && (
        <Notice tone="error" text={t('messaging.chat.notSent', { reason: errorText(error) })} />
      )}
      <Stack row gap="sm">
        <TextField
          grow
          multiline
          rows={text.length > 30 || text.includes('\n') ? 4 : 1}
          aria-label={t('messaging.chat.write')}
          placeholder={t('messaging.chat.write')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('messaging.chat.send')}
          disabled={!canSend}
          onPress={send}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.input, maxHeight: 3 * sizes.input, borderRadius: sizes.input / 2 },
});
