import { useTranslation } from 'react-i18next';
import { useParkingRequestsInfiniteQuery } from '../../../store/requestsApi';
import EmptyState from '../../ui/EmptyState';
import ListScreen from '../../ui/ListScreen';
import RequestCard from './RequestCard';

export default function OpenRequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useParkingRequestsInfiniteQuery('owner');

  return (
    <ListScreen
      title={t('messaging.requests.open')}
      query={query}
      renderItem={(request) => (
        <RequestCard
          request={request}
          onPress={() => navigation.navigate('AnswerRequest', { requestId: request.id })}
        />
      )}
      empty={
        <EmptyState
          icon="bullhorn-outline"
          title={t('messaging.requests.noneOpen')}
          message={t('messaging.requests.noneOpenHelp')}
        />
      }
    />
  );
}
