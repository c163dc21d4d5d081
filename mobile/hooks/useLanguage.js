import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useUpdateMeMutation } from '../store/accountApi';
import { languageChosen } from '../store/languageSlice';
import { selectToken } from '../store/sessionSlice';

/** The app's language, and a way to change it that also tells the server, for its e-mails. */
export function useLanguage() {
  const dispatch = useDispatch();
  const isSignedIn = Boolean(useSelector(selectToken));
  const [updateMe] = useUpdateMeMutation();
  const { i18n } = useTranslation();

  function chooseLanguage(language) {
    dispatch(languageChosen(language));
    if (isSignedIn) updateMe({ language });
  }
  return [i18n.language, chooseLanguage];
}
