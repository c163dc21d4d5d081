import { priceStay } from '@naboplass/domain/price';
import { freeCancelUntil } from '@naboplass/domain/refund';
import { stayFaults } from '@naboplass/domain/stay';
import { parseInstant } from '@naboplass/domain/time';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChosenVehicle } from '../../../hooks/useChosenVehicle';
import { useNow } from '../../../hooks/useNow';
import { useQuoteQuery } from '../../../store/bookingsApi';
import { useSpaceQuery } from '../../../store/searchApi';
import { resolveWhen, stayFromNow } from '../../../utils/stays';
import Card from '../../ui/Card';
import DemoNotice from '../../ui/DemoNotice';
import PriceRows from '../../ui/PriceRows';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import StayModal from '../../ui/StayModal';
import VehiclePicker from '../../vehicles/VehiclePicker';
import ConfirmFooter from '../ConfirmFooter';
import SpaceHeading from '../SpaceHeading';
import StayRows from '../StayRows';
import TermsCard from '../TermsCard';
import { useConfirmCheckout } from '../useConfirmCheckout';
import QuoteRefusal from './QuoteRefusal';

const linkedStay = ({ start, end }) =>
  parseInstant(start) && parseInstant(end) > parseInstant(start) ? { start, end } : null;

/** A start that has passed while the driver read the terms, or tried to pay, moves up to now. */
const keptBookable = (stay, now) =>
  stayFaults(stay, now)?.start === 'in_past' ? resolveWhen(stay, now).stay : stay;

/** The listing's terms, shown until there is a vehicle and a free stay to get a quote for. */
const listedTerms = (space, stay) => ({
  ...space,
  ...priceStay(space, stay),
  freeCancelUntil: freeCancelUntil({ ...space, ...stay }),
});

export default function BookingSummaryScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const { spaceId, extendsBookingId } = params;
  const [firstStay] = useState(() => linkedStay(params) ?? stayFromNow());
  const stay = keptBookable(linkedStay(params) ?? firstStay, useNow(5000));
  const [isEditing, setIsEditing] = useState(false);
  const { vehicle, isLoading } = useChosenVehicle();
  const spaceQuery = useSpaceQuery(spaceId);

  // A stay that no longer follows the first one is a booking of its own.
  const follows = stay.start === firstStay.start ? extendsBookingId : undefined;
  const order = vehicle && { spaceId, vehicleId: vehicle.id, ...stay, extendsBookingId: follows };
  const quoteQuery = useQuoteQuery(order ?? skipToken);
  const refusal = quoteQuery.isError ? quoteQuery.error : null;
  const quote = refusal ? null : quoteQuery.currentData;
  const checkout = useConfirmCheckout(quote && `${quote.quoteVersion} ${stay.start} ${stay.end}`);

  const title = t(extendsBookingId ? 'bookings.stayLonger' : 'bookings.summaryTitle');
  const space = spaceQuery.data;
  if (!space || isLoading) {
    return (
      <Screen title={title}>
        <QueryStatus query={spaceQuery} />
      </Screen>
    );
  }

  const terms = quote ?? listedTerms(space, stay);
  const handleEdit = () => setIsEditing(true);
  const footer =
    refusal || !vehicle ? (
      <QuoteRefusal refusal={refusal} onEditTimes={handleEdit} onRetry={quoteQuery.refetch} />
    ) : (
      <ConfirmFooter
        checkout={checkout}
        totalOre={terms.totalOre}
        disabled={!quote}
        onConfirm={() => checkout.confirm({ ...order, quoteVersion: quote.quoteVersion })}
      />
    );

  return (
    <Screen title={title} footer={footer}>
      <Card>
        <SpaceHeading space={space} />
        <VehiclePicker />
      </Card>
      <Card rows>
        <StayRows stay={stay} onPress={handleEdit} />
        <PriceRows amounts={terms} stay={stay} />
      </Card>
      <TermsCard terms={terms} />
      {terms.totalOre > 0 && <DemoNotice />}
      {isEditing && (
        <StayModal
          stay={stay}
          onSave={(times) => navigation.setParams(times)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
