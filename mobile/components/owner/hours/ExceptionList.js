import { useTranslation } from 'react-i18next';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';
import Section from '../../ui/Section';
import Text from '../../ui/Text';

const ICONS = { away: 'bag-suitcase-outline', blocked: 'calendar-remove-outline' };

/** The `away` periods or the `blocked` dates, as `{text, onRemove}` items. */
export default function ExceptionList({ kind, items, writes, onAdd }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`owner.${kind}.title`)}>
      <Text variant="caption">{t(`owner.${kind}.hint`)}</Text>
      {items.map(({ text, onRemove }, index) => (
        <Row
          key={`${index} ${text}`}
          icon={ICONS[kind]}
          label={text}
          last={index === items.length - 1}
        >
          <IconButton
            icon="trash-can-outline"
            color="destructive"
            label={t('owner.removeNamed', { name: text })}
            onPress={onRemove}
          />
        </Row>
      ))}
      <Button
        compact
        variant="secondary"
        icon="plus"
        title={t(`owner.${kind}.add`)}
        writes={writes}
        onPress={onAdd}
      />
    </Section>
  );
}
