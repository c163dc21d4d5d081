import { useTranslation } from 'react-i18next';
import { errorText } from '../../../utils/feedback';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';
import QueryStatus from '../../ui/QueryStatus';

/** QueryStatus, with an error short enough to be read whole in the half-open panel. */
export default function SearchStatus({ query }) {
  const { t } = useTranslation();
  if (!query.isError || query.isFetching) return <QueryStatus query={query} />;
  return (
    <Notice tone="error" text={errorText(query.error)}>
      <Button compact variant="secondary" title={t('common.retry')} onPress={query.refetch} />
    </Notice>
  );
}
