import { LANGUAGES } from '@naboplass/domain/product';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import ChipGroup from './ChipGroup';

export default function LanguageToggle() {
  const { t } = useTranslation();
  const [language, chooseLanguage] = useLanguage();
  const options = LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }));
  return (
    <ChipGroup
      label={t('common.language')}
      options={options}
      value={language}
      onChange={chooseLanguage}
    />
  );
}
