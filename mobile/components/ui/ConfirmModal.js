import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import Button from './Button';
import Dialog from './Dialog';
import ErrorNotice from './ErrorNotice';
import Text from './Text';

/** Asks, runs `onConfirm` and closes. If that fails it stays open and says why. */
export default function ConfirmModal(props) {
  const {
    title,
    message,
    confirmTitle,
    closeTitle,
    destructive,
    disabled,
    writes = true,
    onConfirm,
    onClose,
    children,
  } = props;
  const { t } = useTranslation();
  const confirm = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { inline: true },
  );

  const footer = (
    <>
      <ErrorNotice error={confirm.error} />
      <Button
        title={confirmTitle}
        variant={destructive ? 'destructive' : 'primary'}
        writes={writes}
        disabled={disabled}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      <Button
        title={closeTitle ?? t('common.cancel')}
        variant={destructive ? 'secondary' : 'plain'}
        onPress={onClose}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Dialog>
  );
}
