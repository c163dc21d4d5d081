import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { usePaymentsInfiniteQuery } from '../../store/moneyApi';
import Button from '../ui/Button';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import ListScreen from '../ui/ListScreen';
import OsloTimeNote from '../ui/OsloTimeNote';
import Row from '../ui/Row';
import MoneyLines from './MoneyLines';

export default function PaymentHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePaymentsInfiniteQuery();

  const renderPayment = ({ bookingId, spaceTitle, money, ...stay }) => (
    <Card rows>
      <Row
        label={spaceTitle}
        detail={format.stay(stay)}
        onPress={bookingId && (() => navigation.navigate('BookingDetail', { bookingId }))}
      />
      <MoneyLines lines={money} />
    </Card>
  );

  return (
    <ListScreen
      title={t('money.history.title')}
      query={query}
      renderItem={renderPayment}
      top={<OsloTimeNote />}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('money.history.emptyTitle')}
          message={t('money.history.emptyMessage')}
        >
          <Button
            title={t('money.history.findSpace')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
          />
        </EmptyState>
      }
    />
  );
}
