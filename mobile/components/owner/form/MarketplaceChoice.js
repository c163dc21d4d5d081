import { isMember } from '@naboplass/domain/membership';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../store/api';
import { useMarketplacesInfiniteQuery } from '../../../store/marketplacesApi';
import Button from '../../ui/Button';
import Field from '../../ui/Field';
import Notice from '../../ui/Notice';
import QueryStatus from '../../ui/QueryStatus';
import Row from '../../ui/Row';
import Stack from '../../ui/Stack';
import MarketplaceOption from './MarketplaceOption';

const isMemberOf = ({ membership }) => isMember(membership);

export const joinsAtOnce = ({ visibility, requiresApproval, membership }) =>
  visibility === 'open' && !requiresApproval && !membership;

// The owner's own come first, and of those the private, which show the space to fewest people.
const rankOf = (marketplace) =>
  isMemberOf(marketplace) ? Number(marketplace.visibility === 'open') : 2;

/** The marketplaces whose area holds `location`. With `suggests`, the likeliest is chosen. */
export default function MarketplaceChoice({ location, value, reason, suggests, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMarketplacesInfiniteQuery({ ...location, covers: true });
  const all = itemsOf(query.data);
  const usable = (all ?? [])
    .filter((marketplace) => isMemberOf(marketplace) || joinsAtOnce(marketplace))
    .sort((a, b) => rankOf(a) - rankOf(b));

  const suggestion = suggests && !value && query.currentData && usable[0]?.id;
  useEffect(() => {
    if (suggestion) onChange(suggestion);
  }, [suggestion, onChange]);

  if (!all) return <QueryStatus query={query} />;
  const label = t('owner.fields.marketplaceId');
  return (
    <Field label={label} reason={reason === 'required' ? 'no_marketplace' : reason}>
      {usable.length > 0 && (
        <Stack role="radiogroup" aria-label={label} gap="sm">
          {usable.map((marketplace) => (
            <MarketplaceOption
              key={marketplace.id}
              marketplace={marketplace}
              isMember={isMemberOf(marketplace)}
              selected={marketplace.id === value}
              onPress={() => onChange(marketplace.id)}
            />
          ))}
        </Stack>
      )}
      {all
        .filter((marketplace) => !usable.includes(marketplace))
        .map(({ id, name, membership }) => (
          <Row
            key={id}
            icon="account-clock-outline"
            label={name}
            detail={t(
              membership?.status === 'pending' ? 'owner.place.pending' : 'owner.place.apply',
            )}
            onPress={() => navigation.navigate('MarketplaceDetail', { marketplaceId: id })}
          />
        ))}
      {usable.length === 0 && (
        <Notice
          tone="waiting"
          text={t(all.length === 0 ? 'owner.place.none' : 'owner.place.noneJoined')}
        >
          <Button
            compact
            variant="secondary"
            title={t('community.form.start')}
            onPress={() => navigation.navigate('MarketplaceForm', location)}
          />
        </Notice>
      )}
    </Field>
  );
}
