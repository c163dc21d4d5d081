import { itemsOf } from '../../../store/api';
import { useMarketplacesInfiniteQuery } from '../../../store/marketplacesApi';
import { useRefetchOnReturn } from '../../messaging/useRefetchOnReturn';
import { workIn } from './sections';

/** How many applicants, reports and claims wait for this user, in all that they administer. */
export function useAdminWork() {
  const query = useMarketplacesInfiniteQuery({ scope: 'admin' });
  useRefetchOnReturn(query);
  return (itemsOf(query.data) ?? []).reduce((sum, marketplace) => sum + workIn(marketplace), 0);
}
