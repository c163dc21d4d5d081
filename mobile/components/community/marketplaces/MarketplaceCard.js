import { isOutside } from '@naboplass/domain/membership';
import { useNavigation } from '@react-navigation/native';
import Card from '../../ui/Card';
import Touchable from '../../ui/Touchable';
import JoinButton from './JoinButton';
import MarketplaceSummary from './MarketplaceSummary';

export default function MarketplaceCard({ marketplace }) {
  const navigation = useNavigation();
  const handleOpen = () =>
    navigation.navigate('MarketplaceDetail', { marketplaceId: marketplace.id });
  const summary = <MarketplaceSummary marketplace={marketplace} />;
  if (marketplace.visibility === 'open' || !isOutside(marketplace.membership)) {
    return <Card onPress={handleOpen}>{summary}</Card>;
  }
  return (
    <Card>
      <Touchable onPress={handleOpen}>{summary}</Touchable>
      <JoinButton marketplace={marketplace} variant="secondary" compact />
    </Card>
  );
}
