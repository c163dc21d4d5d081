import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName } from '../../../hooks/usePersonName';
import BlockModal from '../../community/BlockModal';
import ReportModal from '../../community/ReportModal';
import Card from '../../ui/Card';
import Row from '../../ui/Row';

export default function SafetyCard({ space, onBlocked }) {
  const { t } = useTranslation();
  const name = usePersonName()(space.owner);
  const [modal, setModal] = useState(null);
  const handleClose = () => setModal(null);
  const targets = [
    { type: 'space', id: space.id, label: space.title },
    { type: 'user', id: space.ownerId, label: name },
  ];
  return (
    <Card rows>
      <Row
        icon="flag-outline"
        label={t('explore.space.report')}
        onPress={() => setModal('report')}
      />
      <Row
        last
        destructive
        icon="cancel"
        label={t('explore.space.block', { name })}
        onPress={() => setModal('block')}
      />
      {modal === 'report' && (
        <ReportModal targets={targets} marketplaceId={space.marketplaceId} onClose={handleClose} />
      )}
      {modal === 'block' && (
        <BlockModal person={space.owner} onBlocked={onBlocked} onClose={handleClose} />
      )}
    </Card>
  );
}
