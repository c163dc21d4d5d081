import { osloDate } from '@naboplass/domain/time';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { shareFile } from '../../../platform/share';
import { useExportMyDataMutation } from '../../../store/safetyApi';

/** An action that hands the user their data as a file. */
export function useDataExport(options) {
  const { t } = useTranslation();
  const [exportMyData] = useExportMyDataMutation();
  return useAction(async () => {
    const data = await exportMyData().unwrap();
    await shareFile({
      name: t('community.account.exportFile', { date: osloDate(data.exportedAt) }),
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    });
  }, options);
}
