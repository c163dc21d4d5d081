import { useTranslation } from 'react-i18next';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';

/** Says what was changed elsewhere while the form was open, and what saving again would replace. */
export default function ConflictNotice({ conflict: { theirs, contested }, onKeepTheirs }) {
  const { t } = useTranslation();
  const list = (names) => ({ fields: names.map((name) => t(`owner.fields.${name}`)).join(', ') });
  const outcome =
    contested.length > 0
      ? t('owner.conflict.replaces', list(contested))
      : t('owner.conflict.merged');
  return (
    <Notice tone="waiting" text={`${t('owner.conflict.changed', list(theirs))} ${outcome}`}>
      {contested.length > 0 && (
        <Button
          compact
          variant="secondary"
          title={t('owner.conflict.keepTheirs')}
          onPress={onKeepTheirs}
        />
      )}
    </Notice>
  );
}
