import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCandidateSpacesInfiniteQuery,
  useParkingRequestQuery,
} from '../../../store/requestsApi';
import ReportModal from '../../community/ReportModal';
import ListScreen from '../../ui/ListScreen';
import Notice from '../../ui/Notice';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import Text from '../../ui/Text';
import CandidateCard from './CandidateCard';
import RequestCard from './RequestCard';

/** A request as an owner sees it, with each of their spaces that it reaches. */
export default function AnswerRequestScreen({ route }) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const requestQuery = useParkingRequestQuery(requestId);
  const request = requestQuery.error?.code === 'not_found' ? null : requestQuery.currentData;
  const isOpen = request?.status === 'open';
  const spacesQuery = useCandidateSpacesInfiniteQuery(requestId, { skip: !isOpen });
  const [isReporting, setIsReporting] = useState(false);
  const title = t('messaging.requests.one');

  if (!isOpen) {
    return (
      <Screen title={title}>
        {request ? (
          <>
            <RequestCard request={request} />
            <Notice tone="neutral" text={t('messaging.requests.closed')} />
          </>
        ) : (
          <QueryStatus query={requestQuery} />
        )}
      </Screen>
    );
  }

  return (
    <>
      <ListScreen
        title={title}
        action={{
          icon: 'flag-outline',
          label: t('messaging.answer.report'),
          onPress: () => setIsReporting(true),
        }}
        query={spacesQuery}
        onRefresh={requestQuery.refetch}
        keyOf={(candidate) => candidate.spaceId}
        renderItem={(candidate) => <CandidateCard request={request} candidate={candidate} />}
        top={
          <>
            <RequestCard request={request} />
            <Section title={t('messaging.answer.spaces')}>
              <Text variant="caption">{t('messaging.answer.help')}</Text>
            </Section>
          </>
        }
      />
      {isReporting && (
        <ReportModal
          targets={[{ type: 'user', id: request.driverId, label: t('messaging.answer.driver') }]}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
