import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { SERVER_URL } from '../../../platform/serverUrl';
import { shareText } from '../../../platform/share';
import { showDone } from '../../../utils/feedback';

/** Gives a function that shares the link to a marketplace's join screen. */
export function useInvite(marketplace) {
  const { t } = useTranslation();
  return useAction(async () => {
    const link = `${SERVER_URL}/marketplaces/${marketplace.id}`;
    const message = t('community.marketplace.invitation', { name: marketplace.name, link });
    if (await shareText(message)) showDone(t('common.copied'));
  }).run;
}
