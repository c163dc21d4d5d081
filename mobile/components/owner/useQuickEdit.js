import { useAction } from '../../hooks/useAction';
import { useLatestSpaceMutation } from '../../store/mySpacesApi';
import { useSafeEdit } from './useSafeEdit';

/** `run(changesFor, doneText)` makes a small edit to the space as it is on the server just now. */
export function useQuickEdit(spaceId) {
  const [loadSpace] = useLatestSpaceMutation();
  const { edit, question } = useSafeEdit();
  const action = useAction(async (changesFor, doneText) => {
    const space = await loadSpace(spaceId).unwrap();
    await edit(space, changesFor(space), doneText);
  });
  return { ...action, question };
}
