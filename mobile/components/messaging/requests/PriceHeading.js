import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

export default function PriceHeading({ title, ore }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack row>
      <Stack grow>
        <Text variant="rowStrong">{title}</Text>
      </Stack>
      <Text variant="figure" color={ore ? 'brand' : 'success'}>
        {ore ? format.money(ore) : t('common.free')}
      </Text>
    </Stack>
  );
}
