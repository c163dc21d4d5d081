import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Card from '../../ui/Card';
import Notice from '../../ui/Notice';
import Section from '../../ui/Section';
import Text from '../../ui/Text';

export default function ClaimCard({ booking: { claim } }) {
  const { t } = useTranslation();
  const { dayTime } = useFormat();
  const isOpen = claim.status === 'open';
  const state = isOpen && claim.objection ? 'objected' : claim.status;
  return (
    <Card>
      <Section title={t('bookings.claim.driverSays')}>
        <Text>{claim.text}</Text>
      </Section>
      {claim.objection ? (
        <Section title={t('bookings.claim.ownerSays')}>
          <Text>{claim.objection}</Text>
        </Section>
      ) : null}
      <Notice
        tone={isOpen ? 'waiting' : 'neutral'}
        text={t(`bookings.claim.states.${state}`, { time: isOpen && dayTime(claim.decideBy) })}
      />
    </Card>
  );
}
