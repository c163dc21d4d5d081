import { marketplaceSchema } from '@naboplass/domain/schemas/marketplace';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AddressField from '../../explore/AddressField';
import PinPlacer from '../../explore/PinPlacer';
import FormField from '../../ui/FormField';

const radiusSchema = marketplaceSchema.fields.radiusKm;

export default function AreaFields({ form }) {
  const { t } = useTranslation();
  const [place, setPlace] = useState(null);
  const { field, fieldState } = useController({ control: form.control, name: 'areaCentre' });
  const radius = useWatch({ control: form.control, name: 'radiusKm' });
  const centre = field.value;
  const area = radiusSchema.isValidSync(radius)
    ? { centre, radiusKm: radiusSchema.cast(radius) }
    : undefined;

  function handlePlaceChange(chosen) {
    setPlace(chosen);
    if (chosen) field.onChange(chosen.location);
  }

  return (
    <>
      <AddressField
        label={t('community.form.centre')}
        value={place}
        near={centre ?? undefined}
        reason={fieldState.error && 'choose_centre'}
        onChange={handlePlaceChange}
      />
      {centre && <PinPlacer location={centre} area={area} onChange={field.onChange} />}
      <FormField
        form={form}
        name="radiusKm"
        label={t('community.form.radius')}
        hint={t('community.form.radiusHint')}
        inputMode="decimal"
      />
    </>
  );
}
