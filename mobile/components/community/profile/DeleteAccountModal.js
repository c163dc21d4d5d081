import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDeleteAccountMutation } from '../../../store/safetyApi';
import { sessionEnded } from '../../../store/sessionSlice';
import { showDone } from '../../../utils/feedback';
import Button from '../../ui/Button';
import Checkbox from '../../ui/Checkbox';
import ConfirmModal from '../../ui/ConfirmModal';
import ErrorNotice from '../../ui/ErrorNotice';
import Text from '../../ui/Text';
import { useDataExport } from './useDataExport';

export default function DeleteAccountModal({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSure, setIsSure] = useState(false);
  const [deleteAccount, { error }] = useDeleteAccountMutation();
  const dataExport = useDataExport({ inline: true });

  async function handleConfirm() {
    await deleteAccount().unwrap();
    dispatch(sessionEnded());
    showDone(t('community.account.deleted'));
  }

  return (
    <ConfirmModal
      destructive
      title={t('community.account.deleteTitle')}
      message={t('community.account.deleteMessage')}
      confirmTitle={t('community.account.delete')}
      disabled={!isSure}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {!error && (
        <Button
          title={t('community.account.export')}
          icon="download-outline"
          variant="plain"
          compact
          busy={dataExport.busy}
          onPress={dataExport.run}
        />
      )}
      <ErrorNotice error={dataExport.error} />
      <Checkbox label={t('community.account.sure')} value={isSure} onChange={setIsSure} />
      {error?.marketplace && <Text variant="bodyStrong">{error.marketplace.name}</Text>}
    </ConfirmModal>
  );
}
