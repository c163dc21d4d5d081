import { MAX_REQUEST_NOTE_LENGTH, requestSchema } from '@naboplass/domain/schemas/request';
import { MINUTE, toIso, toMs } from '@naboplass/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChosenVehicle } from '../../../hooks/useChosenVehicle';
import { useFormat } from '../../../hooks/useFormat';
import { useRemembered } from '../../../hooks/useRemembered';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useRequestParkingMutation } from '../../../store/requestsApi';
import { showDone } from '../../../utils/feedback';
import { stayFromNow } from '../../../utils/stays';
import AddressField from '../../explore/AddressField';
import Button from '../../ui/Button';
import ChipGroup from '../../ui/ChipGroup';
import ErrorNotice from '../../ui/ErrorNotice';
import Field from '../../ui/Field';
import FormField from '../../ui/FormField';
import OsloTimeNote from '../../ui/OsloTimeNote';
import Row from '../../ui/Row';
import Screen from '../../ui/Screen';
import StayModal from '../../ui/StayModal';
import Text from '../../ui/Text';
import VehiclePicker from '../../vehicles/VehiclePicker';

const RADII_KM = [0.5, 1, 2, 5];
const TIME_TO_ANSWER = 30 * MINUTE;
const formSchema = requestSchema.omit(['vehicleId']);

/** A request closes at its start, so a search for "now" is moved to leave owners time to answer. */
function firstStay({ start, end }) {
  const soonest = stayFromNow();
  const wanted = toMs(end) > toMs(start) ? { start, end } : soonest;
  const shift = Math.max(0, toMs(soonest.start) + TIME_TO_ANSWER - toMs(wanted.start));
  return { start: toIso(toMs(wanted.start) + shift), end: toIso(toMs(wanted.end) + shift) };
}

const firstPlace = ({ lat, lon, label }, t) =>
  lat && lon
    ? {
        label: label || t('messaging.form.searchedArea'),
        location: { lat: Number(lat), lon: Number(lon) },
      }
    : null;

export default function RequestParkingScreen({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { vehicle } = useChosenVehicle();
  const [requestParking] = useRequestParkingMutation();
  const [note, saveNote] = useRemembered('requestNote', '');
  const [place, setPlace] = useState(() => firstPlace(params, t));
  const [isChoosingTimes, setIsChoosingTimes] = useState(false);

  const blank = { centre: place?.location ?? null, radiusKm: 1, note, ...firstStay(params) };
  const form = useSchemaForm(formSchema, blank, async (values) => {
    const { id } = await requestParking({ ...values, vehicleId: vehicle.id }).unwrap();
    saveNote(undefined);
    showDone(t('messaging.form.sent'));
    navigation.replace('MyRequest', { requestId: id });
  });
  const { radiusKm, start, end } = form.watch();
  const { errors, isSubmitted } = form.formState;

  function change(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldValidate: isSubmitted });
    }
  }

  function handlePlaceChange(next) {
    setPlace(next);
    change({ centre: next?.location ?? null });
  }

  function handleNoteChange(text) {
    saveNote(text);
    change({ note: text });
  }

  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      {!vehicle && (
        <Text variant="caption" center>
          {t('messaging.form.needsVehicle')}
        </Text>
      )}
      <Button
        writes
        title={t('messaging.form.send')}
        disabled={!vehicle}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title={t('messaging.form.title')} background="page" footer={footer}>
      <Text>{t('messaging.form.intro')}</Text>
      <AddressField
        label={t('messaging.form.where')}
        value={place}
        reason={errors.centre && 'choose_request_address'}
        onChange={handlePlaceChange}
      />
      <Field label={t('messaging.form.radius')}>
        <ChipGroup
          label={t('messaging.form.radius')}
          options={RADII_KM.map((value) => ({ value, label: format.distance(value * 1000) }))}
          value={radiusKm}
          onChange={(value) => change({ radiusKm: value })}
        />
      </Field>
      <Field
        label={t('messaging.form.when')}
        hint={t('messaging.form.whenHelp')}
        reason={(errors.start ?? errors.end)?.message}
      >
        <Row
          icon="clock-outline"
          label={format.stay({ start, end })}
          onPress={() => setIsChoosingTimes(true)}
        />
        <OsloTimeNote at={start} />
      </Field>
      <VehiclePicker />
      <FormField
        multiline
        form={form}
        name="note"
        label={t('messaging.form.note')}
        hint={t('messaging.form.privacy')}
        maxLength={MAX_REQUEST_NOTE_LENGTH}
        onChangeText={handleNoteChange}
      />
      {isChoosingTimes && (
        <StayModal
          stay={{ start, end }}
          onSave={change}
          onClose={() => setIsChoosingTimes(false)}
        />
      )}
    </Screen>
  );
}
