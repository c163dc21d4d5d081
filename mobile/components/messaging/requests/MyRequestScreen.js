import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCancelParkingRequestMutation,
  useOffersInfiniteQuery,
  useParkingRequestQuery,
} from '../../../store/requestsApi';
import Button from '../../ui/Button';
import ConfirmModal from '../../ui/ConfirmModal';
import EmptyState from '../../ui/EmptyState';
import ListScreen from '../../ui/ListScreen';
import OfferCard from './OfferCard';
import RequestCard from './RequestCard';

/** One of the driver's own requests, with the offers that it has had. */
export default function MyRequestScreen({ route }) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const requestQuery = useParkingRequestQuery(requestId);
  const offersQuery = useOffersInfiniteQuery({ requestId });
  const [cancel] = useCancelParkingRequestMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const request = requestQuery.currentData;
  const isOpen = request?.status === 'open';

  return (
    <>
      <ListScreen
        title={t('messaging.requests.one')}
        query={request ? offersQuery : requestQuery}
        onRefresh={requestQuery.refetch}
        top={request && <RequestCard request={request} />}
        renderItem={(offer) => <OfferCard offer={offer} />}
        empty={
          <EmptyState
            icon="tag-outline"
            title={t('messaging.requests.noOffers')}
            message={t(isOpen ? 'messaging.requests.noOffersHelp' : 'messaging.requests.closed')}
          />
        }
        footer={
          isOpen && (
            <Button
              writes
              variant="destructive"
              title={t('messaging.requests.cancel')}
              onPress={() => setIsCancelling(true)}
            />
          )
        }
      />
      {isCancelling && (
        <ConfirmModal
          destructive
          title={t('messaging.requests.cancel')}
          message={t('messaging.requests.cancelHelp')}
          confirmTitle={t('messaging.requests.cancelConfirm')}
          onConfirm={() => cancel(requestId).unwrap()}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
