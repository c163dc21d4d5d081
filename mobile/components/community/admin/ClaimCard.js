import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePersonName } from '../../../hooks/usePersonName';
import { useDecideClaimMutation } from '../../../store/adminApi';
import Card from '../../ui/Card';
import OsloTimeNote from '../../ui/OsloTimeNote';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import AskingButton from './AskingButton';
import Statement from './Statement';

export default function ClaimCard({ item: claim }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = usePersonName();
  const [decideClaim] = useDecideClaimMutation();
  const { bookingId, objection } = claim;
  const outcomes = {
    refund: { name: nameOf(claim.driver), amount: format.money(claim.totalOre) },
    pay_owner: { name: nameOf(claim.owner), amount: format.money(claim.rentOre) },
  };
  const fallback = objection === null ? 'refund' : 'pay_owner';

  return (
    <Card>
      <Stack gap={2}>
        <Text variant="subheader">{claim.spaceTitle}</Text>
        <Text variant="caption">{format.stay(claim)}</Text>
        <Text variant="caption">{t('community.claims.paid', outcomes.refund)}</Text>
        <OsloTimeNote />
      </Stack>
      <Statement label={t('community.claims.driver', outcomes.refund)} text={claim.text} />
      <Statement
        label={t('community.claims.owner', outcomes.pay_owner)}
        text={objection ?? t('community.claims.noAnswer')}
      />
      <Text variant="caption">
        {t(`community.claims.${fallback}.fallback`, { time: format.dayTime(claim.decideBy) })}
      </Text>
      <Stack row wrap>
        {Object.entries(outcomes).map(([decision, outcome]) => (
          <AskingButton
            key={decision}
            title={t(`community.claims.${decision}.title`)}
            question={t(`community.claims.${decision}.question`, outcome)}
            message={t('community.claims.final')}
            onConfirm={() => decideClaim({ bookingId, decision }).unwrap()}
          />
        ))}
      </Stack>
    </Card>
  );
}
