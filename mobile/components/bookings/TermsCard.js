import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import Section from '../ui/Section';
import Text from '../ui/Text';
import CancellationTerms from './CancellationTerms';

/** All that a driver accepts with the tick: cancellation, the owner's rules, and whom they deal with. */
export default function TermsCard({ terms }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Section title={t('bookings.terms.cancellation')}>
        <CancellationTerms terms={terms} />
      </Section>
      {terms.rules ? (
        <Section title={t('bookings.terms.rules')}>
          <Text>{terms.rules}</Text>
        </Section>
      ) : null}
      <Section title={t('bookings.terms.title')}>
        <Text>{t('bookings.terms.agreement')}</Text>
      </Section>
    </Card>
  );
}
