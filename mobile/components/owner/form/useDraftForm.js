import { yupResolver } from '@hookform/resolvers/yup';
import { spaceFormSchema } from '@naboplass/domain/schemas/space';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRemembered } from '../../../hooks/useRemembered';
import { changedFields } from './draft';
import { STEPS } from './steps';

/**
 * The form and its step, kept between launches for as long as it differs from where it started.
 * `fresh` is `{base, version}`, to start from when there is no draft.
 */
export function useDraftForm(key, fresh, { isNew, firstStep }) {
  const [saved, setSaved] = useRemembered(key);
  const [origin, setOrigin] = useState(saved?.origin ?? fresh);
  const [stepName, setStepName] = useState(firstStep ?? saved?.stepName);
  const [isResumed, setIsResumed] = useState(Boolean(saved));
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({
    resolver: yupResolver(spaceFormSchema),
    context: { isNew },
    defaultValues: saved?.values ?? fresh.base,
  });
  const values = useWatch({ control: form.control });

  // As text, since the store freezes what it is given and the form goes on changing it.
  const isWorthKeeping = !isFinished && changedFields(origin.base, values).length > 0;
  const snapshot = isWorthKeeping && JSON.stringify({ stepName, values, origin });
  useEffect(() => {
    setSaved(snapshot ? JSON.parse(snapshot) : undefined);
  }, [snapshot, setSaved]);

  // An error goes as soon as its field is put right.
  useEffect(() => {
    const subscription = form.watch((current) => {
      const refused = Object.keys(current).filter((name) => form.getFieldState(name).invalid);
      if (refused.length > 0) form.trigger(refused);
    });
    return subscription.unsubscribe;
  }, [form]);

  function restart(from, withValues = from.base) {
    setOrigin(from);
    setIsResumed(false);
    form.reset(withValues);
  }

  return {
    form,
    values,
    origin,
    isResumed,
    isFinished,
    restart,
    step: STEPS.find(({ name }) => name === stepName) ?? STEPS[0],
    goTo(step) {
      setStepName(step.name);
      setIsResumed(false);
    },
    finish() {
      setIsFinished(true);
      setSaved(undefined);
    },
  };
}
