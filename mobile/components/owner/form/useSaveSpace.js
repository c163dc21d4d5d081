import { useTranslation } from 'react-i18next';
import { useJoinMarketplaceMutation } from '../../../store/marketplacesApi';
import { useCreateSpaceMutation } from '../../../store/mySpacesApi';
import { showDone } from '../../../utils/feedback';
import { useSafeEdit } from '../useSafeEdit';
import { joinsAtOnce } from './MarketplaceChoice';
import { changedFields, pick } from './draft';

/** `save(parsed)` publishes or edits, and says whether it did: an owner may back out of a clash. */
export function useSaveSpace({ spaceId, marketplace, draft: { origin, values } }) {
  const { t } = useTranslation();
  const [join] = useJoinMarketplaceMutation();
  const [createSpace] = useCreateSpaceMutation();
  const { edit, question } = useSafeEdit();

  async function save(parsed) {
    if (marketplace && joinsAtOnce(marketplace)) {
      await join({ id: marketplace.id }).unwrap();
    }
    if (spaceId) {
      const changes = pick(parsed, changedFields(origin.base, values));
      return edit({ id: spaceId, version: origin.version }, changes);
    }
    await createSpace(parsed).unwrap();
    showDone(t('owner.form.published'));
    return true;
  }

  return { save, question };
}
