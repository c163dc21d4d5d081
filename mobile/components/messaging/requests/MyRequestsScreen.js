import { useTranslation } from 'react-i18next';
import { useParkingRequestsInfiniteQuery } from '../../../store/requestsApi';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import ListScreen from '../../ui/ListScreen';
import RequestCard from './RequestCard';

export default function MyRequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useParkingRequestsInfiniteQuery('driver');

  return (
    <ListScreen
      title={t('messaging.requests.mine')}
      query={query}
      renderItem={(request) => (
        <RequestCard
          request={request}
          onPress={() => navigation.navigate('MyRequest', { requestId: request.id })}
        />
      )}
      empty={
        <EmptyState
          icon="bullhorn-outline"
          title={t('messaging.requests.noneMine')}
          message={t('messaging.form.intro')}
        />
      }
      footer={
        <Button
          title={t('messaging.form.title')}
          onPress={() => navigation.navigate('RequestParking')}
        />
      }
    />
  );
}
