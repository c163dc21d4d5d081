import { useTranslation } from 'react-i18next';

/** Gives a function from the API's `{displayName, deleted}` to the name to show. */
export function usePersonName() {
  const { t } = useTranslation();
  return (person) => (person.deleted ? t('common.deletedUser') : person.displayName);
}
