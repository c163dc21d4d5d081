import { useTranslation } from 'react-i18next';
import { useConfigQuery } from '../../store/accountApi';
import Notice from './Notice';

export default function DemoNotice() {
  const { t } = useTranslation();
  const { data: config } = useConfigQuery();
  return config?.demo ? <Notice icon="flask-outline" text={t('common.demo')} /> : null;
}
