import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { itemsOf } from '../../store/api';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Section from '../ui/Section';

/** Pressing a space narrows the lines to it. */
export default function EarningsBySpace({ query, onSelect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spaces = itemsOf(query.currentData);
  if (!spaces?.length) return null;

  return (
    <Section title={t('money.earnings.bySpace')}>
      <Card rows>
        {spaces.map((space, index) => (
          <Row
            key={space.spaceId}
            label={space.title}
            labelWraps
            value={format.money(space.earnedOre)}
            onPress={() => onSelect(space)}
            last={index === spaces.length - 1}
          />
        ))}
      </Card>
      {query.hasNextPage && (
        <Button
          title={t('money.earnings.moreSpaces')}
          variant="plain"
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
