import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../store/api';
import { useMarketplacesInfiniteQuery } from '../../../store/marketplacesApi';
import Field from '../../ui/Field';
import Select from '../../ui/Select';

const isUsable = ({ visibility, membership }) =>
  visibility === 'open' || membership?.status === 'approved';

/** A choice among the user's own marketplaces and the open ones nearest to the search. */
export default function MarketplaceFilter({ near, value, onChange }) {
  const { t } = useTranslation();
  const mine = useMarketplacesInfiniteQuery({ scope: 'mine' });
  const nearby = useMarketplacesInfiniteQuery({ ...near });
  const usable = [mine, nearby].flatMap(({ data }) => itemsOf(data) ?? []).filter(isUsable);
  const names = new Map(usable.map(({ id, name }) => [id, name]));
  const options = [
    { value: '', label: t('explore.filters.anyMarketplace') },
    ...[...names].map(([id, name]) => ({ value: id, label: name })),
  ];
  const label = t('explore.filters.marketplaceId');
  return (
    <Field label={label}>
      <Select label={label} options={options} value={value ?? ''} onChange={onChange} />
    </Field>
  );
}
