import { useState } from 'react';
import { Keyboard } from 'react-native';
import Stack from '../ui/Stack';
import AddressInput from './search/AddressInput';
import Suggestions from './search/Suggestions';
import { usePlaceSuggestions } from './search/usePlaceSuggestions';

const MOST_SUGGESTIONS = 5;

/** `onChange` gets the chosen `{label, location}`, and null when the user types over it. */
export default function AddressField({ label, value, near, reason, onChange }) {
  const [draft, setDraft] = useState(null);
  // A value that arrives from elsewhere, as from a moved pin, replaces what was being typed.
  const typed = draft && (!value || value.label === draft.over) ? draft.text : null;
  const suggestions = usePlaceSuggestions(typed ?? '', near, MOST_SUGGESTIONS);

  function handleChangeText(text) {
    setDraft({ text, over: value?.label });
    if (value) onChange(null);
  }

  function handleChoose(place) {
    setDraft(null);
    Keyboard.dismiss();
    onChange({ label: place.label, location: place.location });
  }

  return (
    <Stack gap="sm">
      <AddressInput
        label={label}
        reason={reason}
        value={typed ?? value?.label ?? ''}
        suggestions={suggestions}
        onChangeText={handleChangeText}
        onChoose={handleChoose}
      />
      <Suggestions suggestions={suggestions} onChoose={handleChoose} />
    </Stack>
  );
}
