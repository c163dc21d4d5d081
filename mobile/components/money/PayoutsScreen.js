import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import {
  RETURN_TO,
  openDashboard,
  openOnboarding,
  restoreScreens,
} from '../../platform/stripePages';
import { useConfigQuery } from '../../store/accountApi';
import {
  useDashboardLinkMutation,
  useOnboardingLinkMutation,
  usePayoutsQuery,
} from '../../store/moneyApi';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import QueryStatus from '../ui/QueryStatus';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Section from '../ui/Section';
import PayoutStatus from './PayoutStatus';

const FACTS = { rent: 'cash-multiple', when: 'clock-outline', stripe: 'shield-check-outline' };

export default function PayoutsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePayoutsQuery();
  const arePaymentsOff = useConfigQuery().data?.payments === 'off';
  const [onboardingLink] = useOnboardingLinkMutation();
  const [dashboardLink] = useDashboardLinkMutation();
  const payouts = query.data;
  useEffect(() => restoreScreens(navigation), [navigation]);

  const setUp = useAction(async () => {
    await openOnboarding((await onboardingLink(RETURN_TO).unwrap()).url);
    await query.refetch();
  });
  const showDashboard = useAction(async () => openDashboard((await dashboardLink().unwrap()).url));

  function mainButton({ state, needs }) {
    if (state === 'active')
      return <Button title={t('money.payouts.done')} onPress={navigation.goBack} />;
    if (arePaymentsOff || (needs && needs !== 'details')) return null;
    const title = t(state === 'not_started' ? 'money.payouts.start' : 'money.payouts.resume');
    return <Button title={title} writes busy={setUp.busy} onPress={setUp.run} />;
  }

  return (
    <Screen
      title={t('money.payouts.title')}
      onRefresh={query.refetch}
      footer={payouts && mainButton(payouts)}
    >
      {!payouts && <QueryStatus query={query} />}
      {arePaymentsOff && <Notice text={t('money.payouts.off')} />}
      {payouts?.stale && <Notice tone="waiting" text={t('money.payouts.stale')} />}
      {payouts && !arePaymentsOff && <PayoutStatus {...payouts} />}
      {['active', 'paused'].includes(payouts?.state) && (
        <Card rows>
          <Row
            icon="chart-bar"
            label={t('money.earnings.title')}
            onPress={() => navigation.navigate('Earnings')}
          />
          <Row
            icon="open-in-new"
            label={t('money.payouts.dashboard')}
            detail={t('money.payouts.dashboardDetail')}
            disabled={showDashboard.busy}
            onPress={() => showDashboard.run()}
            last
          />
        </Card>
      )}
      {payouts && !arePaymentsOff && (
        <Section title={t('money.payouts.howItWorks')}>
          <Card rows>
            {Object.entries(FACTS).map(([fact, icon]) => (
              <Row
                key={fact}
                icon={icon}
                label={t(`money.payouts.facts.${fact}.title`)}
                detail={t(`money.payouts.facts.${fact}.detail`)}
                last={fact === 'stripe'}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
