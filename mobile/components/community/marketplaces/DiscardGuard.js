import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmModal from '../../ui/ConfirmModal';

/** Asks before the user leaves a screen with unsaved changes. */
export default function DiscardGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmModal
        destructive
        writes={false}
        title={t('common.discardQuestion')}
        confirmTitle={t('common.discard')}
        closeTitle={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
