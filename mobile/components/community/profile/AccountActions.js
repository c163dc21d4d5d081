import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { signOut } from '../../../store/session';
import Card from '../../ui/Card';
import ConfirmModal from '../../ui/ConfirmModal';
import Row from '../../ui/Row';
import Section from '../../ui/Section';
import DeleteAccountModal from './DeleteAccountModal';
import { useDataExport } from './useDataExport';

export default function AccountActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const dataExport = useDataExport();
  const [asking, setAsking] = useState(null);
  const handleClose = () => setAsking(null);

  return (
    <Section title={t('community.profile.sections.account')}>
      <Card rows>
        <Row
          icon="information-outline"
          label={t('community.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <Row
          icon="download-outline"
          label={t('community.account.export')}
          disabled={dataExport.busy}
          onPress={dataExport.run}
        />
        <Row icon="logout" label={t('common.signOut')} onPress={() => setAsking('signOut')} />
        <Row
          destructive
          last
          icon="trash-can-outline"
          label={t('community.account.delete')}
          onPress={() => setAsking('delete')}
        />
      </Card>
      {asking === 'signOut' && (
        <ConfirmModal
          writes={false}
          title={t('community.account.signOutTitle')}
          message={t('community.account.signOutMessage')}
          confirmTitle={t('common.signOut')}
          onConfirm={() => dispatch(signOut())}
          onClose={handleClose}
        />
      )}
      {asking === 'delete' && <DeleteAccountModal onClose={handleClose} />}
    </Section>
  );
}
