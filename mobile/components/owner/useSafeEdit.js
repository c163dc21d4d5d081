import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActOnBookingMutation } from '../../store/bookingsApi';
import { useEditSpaceMutation, useReviewSpaceEditMutation } from '../../store/mySpacesApi';
import { showDone, showError } from '../../utils/feedback';

/**
 * `edit(space, changes, doneText)` first shows the bookings that the changes clash with, and gives
 * false if the owner then backs out. While there is a `question`, show it in a ClashModal.
 */
export function useSafeEdit() {
  const { t } = useTranslation();
  const [review] = useReviewSpaceEditMutation();
  const [editSpace] = useEditSpaceMutation();
  const [actOnBooking] = useActOnBookingMutation();
  const [question, setQuestion] = useState(null);

  const askAbout = (clashes) =>
    new Promise((onAnswer) => setQuestion({ clashes, onAnswer })).finally(() => setQuestion(null));

  async function cancelAll(visits) {
    const answers = await Promise.all(
      visits.map(({ bookingId, refundableOre }) =>
        actOnBooking({ id: bookingId, action: 'cancel', expectedRefundOre: refundableOre }),
      ),
    );
    return answers.every((answer) => !answer.error);
  }

  async function edit({ id, version }, changes, doneText = t('owner.saved')) {
    const request = { id, version, ...changes };
    const { clashes: shown } = await review(request).unwrap();
    const toCancel = shown.length > 0 ? await askAbout(shown) : [];
    if (!toCancel) return false;

    // Saved first, so that the hours which a cancellation frees are never on offer.
    const { clashes } = await editSpace(request).unwrap();
    const isNew = (visit) => !shown.some(({ start }) => start === visit.start);
    if (!(await cancelAll(toCancel))) showError({ code: 'not_cancelled' });
    else if (clashes.some(isNew)) showError({ code: 'new_clash' });
    else showDone(doneText);
    return true;
  }

  return { edit, question };
}
