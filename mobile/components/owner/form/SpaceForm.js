import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useMarketplaceQuery } from '../../../store/marketplacesApi';
import Button from '../../ui/Button';
import ErrorNotice from '../../ui/ErrorNotice';
import Notice from '../../ui/Notice';
import Screen from '../../ui/Screen';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import ClashModal from '../ClashModal';
import { usePhotoUploads } from '../photos/usePhotoUploads';
import ConflictNotice from './ConflictNotice';
import StepBar from './StepBar';
import { STEPS, stepWith } from './steps';
import { useDraftForm } from './useDraftForm';
import { useRebase } from './useRebase';
import { useSaveSpace } from './useSaveSpace';

const FIELD_OF_REFUSAL = { payouts_required: 'priceOrePerHour', has_bookings: 'marketplaceId' };

/** A refusal as `{field: reason}`, when it is about fields of the form. */
function faultsOf({ code, fields }) {
  return FIELD_OF_REFUSAL[code] ? { [FIELD_OF_REFUSAL[code]]: code } : (fields ?? {});
}

export default function SpaceForm({ draftKey, title, spaceId, firstStep, fresh, onStale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const isNew = !spaceId;
  const draft = useDraftForm(draftKey, fresh, { isNew, firstStep });
  const { form, values, step, goTo } = draft;
  const chosen = useMarketplaceQuery(values.marketplaceId ?? skipToken);
  const marketplace = values.marketplaceId ? chosen.currentData : undefined;
  const { save, question } = useSaveSpace({ spaceId, marketplace, draft });
  const uploads = usePhotoUploads((path) =>
    form.setValue('photos', [...form.getValues('photos'), path]),
  );

  function goToFault(faulty) {
    goTo(faulty);
    // The marketplace is chosen below the map, out of sight on a small phone.
    if (faulty.name === 'place' && values.location) scrollRef.current?.scrollToEnd();
  }

  function showFaults(faults) {
    const faulty = stepWith(Object.keys(faults));
    if (faulty) goToFault(faulty);
    return Boolean(faulty);
  }

  async function send(parsed) {
    try {
      if (uploads.items.length > 0) throw { fields: { photos: 'photos_pending' } };
      if (!(await save(parsed))) return;
      draft.finish();
      if (isNew) navigation.popTo('Tabs', { screen: 'MySpaces' });
      else navigation.goBack();
    } catch (error) {
      if (error.code === 'edit_conflict') await onStale();
      const faults = faultsOf(error);
      if (!showFaults(faults)) throw error;
      for (const [name, message] of Object.entries(faults)) form.setError(name, { message });
    }
  }

  const submit = useAction(() => form.handleSubmit(send, showFaults)(), { inline: true });
  const { conflict, keepTheirs } = useRebase(
    draft,
    fresh,
    !isNew && !submit.busy && !draft.isFinished,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step, conflict, submit.error]);

  // A step is opened only when those before it are in order, so that the preview is of a whole space.
  async function handleStepChange(target) {
    const passed = STEPS.slice(STEPS.indexOf(step), STEPS.indexOf(target));
    for (const earlier of passed) {
      if (!(await form.trigger(earlier.fields, { shouldFocus: true }))) return goToFault(earlier);
    }
    goTo(target);
  }

  const [previous, next] = [-1, 1].map((offset) => STEPS[STEPS.indexOf(step) + offset]);
  const footer = (
    <Stack row>
      {next && (
        <Button
          grow
          variant={isNew ? 'primary' : 'secondary'}
          title={t('common.continue')}
          onPress={() => handleStepChange(next)}
        />
      )}
      {(!next || !isNew) && (
        <Button
          grow
          writes
          title={t(isNew ? 'owner.form.publish' : 'common.save')}
          busy={submit.busy}
          onPress={submit.run}
        />
      )}
    </Stack>
  );

  return (
    <Screen
      background="page"
      title={title}
      scrollRef={scrollRef}
      footer={footer}
      onBack={isNew && previous ? () => goTo(previous) : undefined}
      action={{
        icon: 'close',
        label: t('owner.form.leave'),
        onPress: () => navigation.popTo('Tabs', { screen: 'MySpaces' }),
      }}
    >
      <StepBar steps={STEPS} current={step} onChange={handleStepChange} />
      {draft.isResumed && (
        <Notice icon="content-save-outline" text={t('owner.form.resumed')}>
          <Button
            compact
            variant="secondary"
            title={t('owner.form.discard')}
            onPress={() => {
              draft.restart(fresh);
              goTo(STEPS[0]);
            }}
          />
        </Notice>
      )}
      {conflict && <ConflictNotice conflict={conflict} onKeepTheirs={keepTheirs} />}
      {!(conflict && submit.error?.code === 'edit_conflict') && (
        <ErrorNotice error={submit.error} />
      )}
      <Stack gap="xs">
        <Text variant="title" heading>
          {t(`owner.steps.${step.name}.title`)}
        </Text>
        <Text color="secondary">{t(`owner.steps.${step.name}.lead`)}</Text>
      </Stack>
      <step.Body {...{ form, values, marketplace, uploads, isNew }} />
      {question && <ClashModal {...question} />}
    </Screen>
  );
}
