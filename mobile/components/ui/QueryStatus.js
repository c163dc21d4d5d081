import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { errorText } from '../../utils/feedback';
import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for a query's data: a spinner, or what went wrong with a way to try again. */
export default function QueryStatus({ query }) {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = query;
  if (!error || isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.brand}
        style={styles.spinner}
      />
    );
  }
  const isGone = error.code === 'not_found';
  return (
    <EmptyState
      icon={isGone ? 'map-marker-question-outline' : 'cloud-off-outline'}
      title={t(isGone ? 'common.notFound' : 'common.loadFailed')}
      message={errorText(error)}
    >
      <Button title={t('common.retry')} variant="secondary" onPress={refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.section } });
