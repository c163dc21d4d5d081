import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { usePersonName } from '../../../hooks/usePersonName';
import { shareText } from '../../../platform/share';
import { useReceiptQuery } from '../../../store/bookingsApi';
import { showDone } from '../../../utils/feedback';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import DemoNotice from '../../ui/DemoNotice';
import OsloTimeNote from '../../ui/OsloTimeNote';
import QueryStatus from '../../ui/QueryStatus';
import Row from '../../ui/Row';
import Screen from '../../ui/Screen';
import { receiptLines, receiptText } from './receiptLines';

export default function ReceiptScreen({ route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = usePersonName();
  const query = useReceiptQuery(params.bookingId);
  const receipt = query.currentData;
  const title = receipt ? t('bookings.receipt.title', receipt) : t('bookings.actions.receipt');
  const groups = receipt && receiptLines(receipt, { t, format, nameOf });
  const share = useAction(async () => {
    if (await shareText(receiptText(title, groups))) showDone(t('common.copied'));
  });

  return (
    <Screen
      title={title}
      footer={
        receipt && (
          <Button
            icon="share-variant-outline"
            title={t('bookings.receipt.share')}
            onPress={share.run}
          />
        )
      }
    >
      {!receipt && <QueryStatus query={query} />}
      {groups?.map((lines, group) => (
        <Card key={group} rows>
          {lines.map(([label, value], index) => (
            <Row key={label} label={label} value={value} last={index === lines.length - 1} />
          ))}
        </Card>
      ))}
      <OsloTimeNote />
      <DemoNotice />
    </Screen>
  );
}
