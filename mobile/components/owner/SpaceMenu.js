import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useRemoveSpaceMutation } from '../../store/mySpacesApi';
import ConfirmModal from '../ui/ConfirmModal';
import Notice from '../ui/Notice';
import Row from '../ui/Row';

/** The less common things to do with a space. After an admin's removal, only removing is left. */
export default function SpaceMenu({ space, isLocked, onPause }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [removeSpace] = useRemoveSpaceMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { id, title, upcomingCount } = space;

  return (
    <View>
      {!isLocked && (
        <>
          <Row
            icon="eye-outline"
            label={t('owner.card.view')}
            onPress={() => navigation.navigate('SpaceDetail', { spaceId: id })}
          />
          <Row
            icon="content-copy"
            label={t('owner.card.duplicate')}
            onPress={() => navigation.navigate('SpaceForm', { copyOf: id })}
          />
        </>
      )}
      {space.active && (
        <Row icon="pause" label={t('owner.card.pause')} disabled={!isOnline} onPress={onPause} />
      )}
      <Row
        last
        destructive
        icon="trash-can-outline"
        label={t('owner.card.remove')}
        disabled={!isOnline}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <ConfirmModal
          destructive
          title={t('owner.removeNamed', { name: title })}
          message={t('owner.card.removeMessage')}
          confirmTitle={t('common.remove')}
          onConfirm={() => removeSpace(id).unwrap()}
          onClose={() => setIsRemoving(false)}
        >
          {upcomingCount > 0 && (
            <Notice tone="waiting" text={t('owner.card.bookingsStand', { count: upcomingCount })} />
          )}
        </ConfirmModal>
      )}
    </View>
  );
}
