import { priceStay } from '@naboplass/domain/price';
import { vehicleMisfit } from '@naboplass/domain/vehicle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChosenVehicle } from '../../../hooks/useChosenVehicle';
import { useNow } from '../../../hooks/useNow';
import { useSpaceQuery } from '../../../store/searchApi';
import StayRows from '../../bookings/StayRows';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import PriceRows from '../../ui/PriceRows';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import StatusPill from '../../ui/StatusPill';
import StayModal from '../../ui/StayModal';
import VehiclePicker from '../../vehicles/VehiclePicker';
import SpaceOverview from '../SpaceOverview';
import { resolveWhen } from '../../../utils/stays';
import BookFooter from './BookFooter';
import FreeCalendar from './FreeCalendar';
import { clashOf } from './freeDays';
import SafetyCard from './SafetyCard';
import { useFreeHours } from './useFreeHours';

export default function SpaceDetailScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const { spaceId } = params;
  const now = useNow();
  const query = useSpaceQuery(spaceId);
  const freeHours = useFreeHours(spaceId, now);
  const { vehicle } = useChosenVehicle();
  const [isEditing, setIsEditing] = useState(false);

  const title = t('explore.space.title');
  const space = query.error?.code === 'not_found' ? null : query.currentData;
  if (!space) {
    return (
      <Screen title={title}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const { stay } = resolveWhen(params, now);
  const misfit = vehicle && vehicleMisfit(vehicle, space);
  const handleStayChange = (times) => navigation.setParams(times);
  const handleRefresh = () => Promise.all([query.refetch(), freeHours.query.refetch()]);

  const footer = space.isOwn ? (
    <Button
      title={t('explore.space.edit')}
      onPress={() => navigation.navigate('SpaceForm', { spaceId })}
    />
  ) : (
    <BookFooter
      space={space}
      stay={stay}
      misfit={misfit}
      clash={freeHours.free && clashOf(stay, freeHours.free, now)}
      onStayChange={handleStayChange}
      onBook={() => navigation.navigate('BookingSummary', { spaceId, ...stay })}
    />
  );

  return (
    <Screen title={title} footer={footer} onRefresh={handleRefresh}>
      <SpaceOverview
        space={space}
        onMarketplacePress={() =>
          navigation.navigate('MarketplaceDetail', { marketplaceId: space.marketplaceId })
        }
      >
        <Card rows>
          <StayRows stay={stay} onPress={() => setIsEditing(true)} />
          <PriceRows amounts={priceStay(space, stay)} stay={stay} />
        </Card>
        {space.isOffered && (
          <FreeCalendar
            space={space}
            freeHours={freeHours}
            stay={stay}
            now={now}
            onPick={handleStayChange}
          />
        )}
        {!space.isOwn && (
          <Card>
            <VehiclePicker />
            {vehicle && !misfit && (
              <StatusPill tone="success" icon="check" text={t('explore.space.fits')} />
            )}
          </Card>
        )}
      </SpaceOverview>
      {!space.isOwn && (
        <SafetyCard
          space={space}
          onBlocked={() => navigation.popTo('Tabs', { screen: 'Explore' })}
        />
      )}
      {isEditing && (
        <StayModal stay={stay} onSave={handleStayChange} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}
