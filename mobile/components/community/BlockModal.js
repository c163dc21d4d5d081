import { useTranslation } from 'react-i18next';
import { usePersonName } from '../../hooks/usePersonName';
import { useBlockUserMutation } from '../../store/safetyApi';
import { showDone } from '../../utils/feedback';
import ConfirmModal from '../ui/ConfirmModal';

export default function BlockModal({ person, onBlocked, onClose }) {
  const { t } = useTranslation();
  const name = usePersonName()(person);
  const [blockUser] = useBlockUserMutation();

  async function handleConfirm() {
    await blockUser(person.id).unwrap();
    showDone(t('community.block.done', { name }));
    onBlocked?.();
  }

  return (
    <ConfirmModal
      destructive
      title={t('community.block.title', { name })}
      message={t('community.block.message')}
      confirmTitle={t('community.block.confirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
