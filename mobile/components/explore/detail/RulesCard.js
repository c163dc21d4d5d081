import { useTranslation } from 'react-i18next';
import Card from '../../ui/Card';
import Section from '../../ui/Section';
import Text from '../../ui/Text';

function cancellationKey({ priceOrePerHour, cancellationHours }) {
  if (!priceOrePerHour) return 'bookings.terms.freeSpace';
  return cancellationHours ? 'explore.space.cancelBefore' : 'explore.space.cancelUntilStart';
}

export default function RulesCard({ space }) {
  const { t } = useTranslation();
  return (
    <Card>
      {space.rules ? (
        <Section title={t('bookings.terms.rules')}>
          <Text>{space.rules}</Text>
        </Section>
      ) : null}
      <Section title={t('bookings.terms.cancellation')}>
        <Text>{t(cancellationKey(space), { count: space.cancellationHours })}</Text>
      </Section>
    </Card>
  );
}
