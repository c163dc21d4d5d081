import { MAX_PLACE_QUERY_LENGTH } from '@naboplass/domain/schemas/places';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../ui/TextField';

/** The field for `suggestions`. The return key takes the best place for all that has been typed. */
export default function AddressInput({ suggestions, onChoose, onChangeText, ...field }) {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { isSettled, places } = suggestions;

  useEffect(() => {
    if (!isSubmitted || !isSettled) return;
    setIsSubmitted(false);
    if (places[0]) onChoose(places[0]);
  }, [isSubmitted, isSettled, places, onChoose]);

  function handleChangeText(text) {
    setIsSubmitted(false);
    onChangeText(text);
  }

  return (
    <TextField
      selectTextOnFocus
      autoCorrect={false}
      autoComplete="off"
      clearButtonMode="while-editing"
      enterKeyHint="search"
      maxLength={MAX_PLACE_QUERY_LENGTH}
      placeholder={t('explore.places.example')}
      onChangeText={handleChangeText}
      onSubmitEditing={() => setIsSubmitted(true)}
      {...field}
    />
  );
}
