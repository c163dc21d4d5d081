import Card from '../../ui/Card';
import MarketplaceSummary from './MarketplaceSummary';
import MembershipPanel from './MembershipPanel';

export default function MarketplaceHeader({ marketplace }) {
  return (
    <>
      <Card>
        <MarketplaceSummary marketplace={marketplace} />
      </Card>
      <MembershipPanel marketplace={marketplace} />
    </>
  );
}
