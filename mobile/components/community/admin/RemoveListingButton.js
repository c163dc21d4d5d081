import { useTranslation } from 'react-i18next';
import { useRemoveListingMutation } from '../../../store/adminApi';
import AskingButton from './AskingButton';

export default function RemoveListingButton({ marketplaceId, space }) {
  const { t } = useTranslation();
  const [removeListing] = useRemoveListingMutation();
  return (
    <AskingButton
      destructive
      title={t('community.listings.remove')}
      question={t('community.listings.removeQuestion', { title: space.title })}
      message={t('community.listings.removeMessage')}
      onConfirm={() => removeListing({ marketplaceId, spaceId: space.id }).unwrap()}
    />
  );
}
