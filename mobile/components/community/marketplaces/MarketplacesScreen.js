import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMyPosition } from '../../../hooks/useMyPosition';
import { useMarketplacesInfiniteQuery } from '../../../store/marketplacesApi';
import { colors } from '../../../theme';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import ListScreen from '../../ui/ListScreen';
import TextField from '../../ui/TextField';
import MarketplaceCard from './MarketplaceCard';

export default function MarketplacesScreen({ navigation }) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const { position } = useMyPosition();
  const query = useMarketplacesInfiniteQuery({ q: name.trim(), ...position });

  return (
    <ListScreen
      title={t('community.list.title')}
      query={query}
      top={
        <TextField
          label={t('community.list.search')}
          placeholder={t('community.list.example')}
          value={name}
          maxLength={80}
          inputMode="search"
          autoCorrect={false}
          style={styles.search}
          onChangeText={setName}
        />
      }
      renderItem={(marketplace) => <MarketplaceCard marketplace={marketplace} />}
      empty={
        <EmptyState
          icon="home-group"
          title={t('community.list.emptyTitle')}
          message={t('community.list.emptyMessage')}
        />
      }
      footer={
        <Button
          title={t('community.form.start')}
          icon="plus"
          writes
          onPress={() => navigation.navigate('MarketplaceForm')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ search: { backgroundColor: colors.page } });
