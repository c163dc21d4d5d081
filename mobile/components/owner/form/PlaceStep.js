import { distanceM, isWithinKm } from '@naboplass/domain/geo';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useMyPosition } from '../../../hooks/useMyPosition';
import { useLazyReversePlaceQuery } from '../../../store/placesApi';
import AddressField from '../../explore/AddressField';
import PinPlacer from '../../explore/PinPlacer';
import Button from '../../ui/Button';
import Field from '../../ui/Field';
import FormField from '../../ui/FormField';
import MarketplaceChoice from './MarketplaceChoice';

// A garage can lie this far from its front door and still have its address.
const SAME_ADDRESS_M = 75;

export default function PlaceStep({ form, values, marketplace, isNew }) {
  const { t } = useTranslation();
  const [findPlace] = useLazyReversePlaceQuery();
  const { position, locate } = useMyPosition();
  const [isRewording, setIsRewording] = useState(false);
  const { address, location, marketplaceId } = values;
  const addressAt = useRef(location);
  const { errors } = form.formState;

  function moveTo(point) {
    form.setValue('location', point);
    if (marketplace && !isWithinKm(point, marketplace.areaCentre, marketplace.radiusKm)) {
      form.setValue('marketplaceId', null);
    }
  }

  function handlePlaceChange(place) {
    addressAt.current = place?.location;
    form.setValue('address', place?.label ?? '');
    if (place) moveTo(place.location);
  }

  async function handlePinChange(point) {
    moveTo(point);
    if (addressAt.current && distanceM(addressAt.current, point) <= SAME_ADDRESS_M) return;
    const { data } = await findPlace(point);
    if (distanceM(form.getValues('location'), point) > 0) return;
    addressAt.current = point;
    form.setValue('address', data?.place?.label ?? '');
  }

  const pinHere = useAction(async () => {
    const { position: here } = await locate();
    if (!here) throw { code: 'no_position' };
    await handlePinChange(here);
  });

  return (
    <>
      <AddressField
        label={t('owner.fields.address')}
        value={location && address ? { label: address, location } : null}
        near={location ?? position ?? undefined}
        reason={!location && errors.location ? 'no_place' : undefined}
        onChange={handlePlaceChange}
      />
      {!location && (
        <Button
          compact
          variant="secondary"
          icon="crosshairs-gps"
          title={t('owner.place.here')}
          busy={pinHere.busy}
          onPress={pinHere.run}
        />
      )}
      <Field hint={t('owner.place.pinHint')} reason={location && errors.location?.message}>
        <PinPlacer location={location} onChange={handlePinChange} />
      </Field>
      {location && (
        <MarketplaceChoice
          location={location}
          value={marketplaceId}
          reason={errors.marketplaceId?.message}
          suggests={isNew}
          onChange={(id) => form.setValue('marketplaceId', id)}
        />
      )}
      {location &&
        (isRewording || errors.address ? (
          <FormField
            form={form}
            name="address"
            label={t('owner.place.shownAddress')}
            onFocus={() => setIsRewording(true)}
          />
        ) : (
          <Button
            compact
            variant="plain"
            title={t('owner.place.reword')}
            onPress={() => setIsRewording(true)}
          />
        ))}
    </>
  );
}
