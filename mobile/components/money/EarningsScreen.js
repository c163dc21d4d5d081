import { PRODUCT_NAME } from '@naboplass/domain/product';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { shareFile } from '../../platform/share';
import {
  useEarningLinesInfiniteQuery,
  useEarningsBySpaceInfiniteQuery,
  useEarningsCsvMutation,
  useEarningsQuery,
} from '../../store/moneyApi';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import ChipGroup from '../ui/ChipGroup';
import EmptyState from '../ui/EmptyState';
import ErrorNotice from '../ui/ErrorNotice';
import ListScreen from '../ui/ListScreen';
import OsloTimeNote from '../ui/OsloTimeNote';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import EarningLine from './EarningLine';
import EarningsBySpace from './EarningsBySpace';
import EarningsSummary from './EarningsSummary';

export default function EarningsScreen({ navigation }) {
  const { t } = useTranslation();
  const [{ year, month, space }, setView] = useState({});
  const summary = useEarningsQuery(year);
  const spaces = useEarningsBySpaceInfiniteQuery({ year, month });
  const lines = useEarningLinesInfiniteQuery({ year, month, spaceId: space?.spaceId });
  const [fetchCsv] = useEarningsCsvMutation();
  const earnings = summary.data;
  const hasLines = earnings && earnings.earnedOre + earnings.refundedOre > 0;

  const download = useAction(async () =>
    shareFile({
      name: `${PRODUCT_NAME}-${earnings.year}.csv`,
      mimeType: 'text/csv',
      content: await fetchCsv(earnings.year).unwrap(),
    }),
  );

  const top = (
    <>
      {earnings?.years.length > 1 && (
        <ChipGroup
          label={t('money.earnings.year')}
          options={earnings.years.map((value) => ({ value, label: String(value) }))}
          value={year ?? earnings.year}
          onChange={(value) => setView({ year: value })}
        />
      )}
      {!lines.error && <ErrorNotice error={summary.error} />}
      {hasLines && (
        <>
          <EarningsSummary
            earnings={earnings}
            month={month}
            onMonthChange={(value) => setView({ year, month: value })}
          />
          <Button
            title={t('money.earnings.download', { year: earnings.year })}
            icon="tray-arrow-down"
            variant="secondary"
            writes
            busy={download.busy}
            onPress={download.run}
          />
          {!space && (
            <EarningsBySpace
              query={spaces}
              onSelect={(it) => setView({ year, month, space: it })}
            />
          )}
          <Stack row wrap spread>
            <Text variant="section" heading>
              {t('money.earnings.bookings')}
            </Text>
            {space && (
              <Chip
                title={space.title}
                label={t('money.earnings.allSpaces', { title: space.title })}
                icon="close"
                selected
                onPress={() => setView({ year, month })}
              />
            )}
          </Stack>
          <OsloTimeNote />
        </>
      )}
    </>
  );

  const empty = hasLines ? (
    <Text color="secondary">{t('money.earnings.emptyMonth')}</Text>
  ) : (
    <EmptyState
      icon="chart-bar"
      title={t('money.earnings.emptyTitle')}
      message={t('money.earnings.emptyMessage')}
    >
      <Button
        title={t('common.tabs.MySpaces')}
        onPress={() => navigation.popTo('Tabs', { screen: 'MySpaces' })}
      />
    </EmptyState>
  );

  return (
    <ListScreen
      title={t('money.earnings.title')}
      query={lines}
      onRefresh={() => Promise.all([summary.refetch(), spaces.refetch()])}
      top={top}
      keyOf={(line) => line.bookingId}
      renderItem={(line) => (
        <EarningLine
          line={line}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: line.bookingId })}
        />
      )}
      empty={empty}
    />
  );
}
