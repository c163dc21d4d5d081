import { useNavigation } from '@react-navigation/native';
import Card from '../../ui/Card';
import MarketplaceSummary from './MarketplaceSummary';

export default function MarketplaceCard({ marketplace }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('MarketplaceDetail', { marketplaceId: marketplace.id })}
    >
      <MarketplaceSummary marketplace={marketplace} />
    </Card>
  );
}
