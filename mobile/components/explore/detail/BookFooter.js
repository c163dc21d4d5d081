import { priceStay } from '@naboplass/domain/price';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

function obstacleOf({ space, misfit, clash }, t) {
  if (!space.isOffered) return t('explore.space.notOffered');
  if (misfit) return t(`explore.space.${misfit.code}`, misfit);
  return clash && t('explore.space.notFree');
}

/** The total and Book, with the reason whenever that is disabled. */
export default function BookFooter(props) {
  const { space, stay, misfit, clash, onStayChange, onBook } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { totalOre } = priceStay(space, stay);
  const obstacle = obstacleOf(props, t);
  const instead = !misfit && clash?.instead;

  return (
    <>
      {obstacle && (
        <Notice tone={misfit ? 'error' : 'waiting'} text={obstacle}>
          {instead && (
            <Button
              compact
              variant="secondary"
              title={t('explore.space.useNextFree', { stay: format.stay(instead) })}
              onPress={() => onStayChange(instead)}
            />
          )}
        </Notice>
      )}
      <Stack row>
        <Stack grow gap={0}>
          <Text variant="small">
            <Text variant="figure" color={totalOre ? 'brand' : 'success'}>
              {format.price(totalOre)}
            </Text>
            {totalOre > 0 && ` ${t('explore.space.withFee')}`}
          </Text>
          <Text variant="caption">{format.stay(stay)}</Text>
        </Stack>
        <Button
          title={t('explore.space.book')}
          disabled={Boolean(obstacle)}
          style={styles.book}
          onPress={onBook}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ book: { minWidth: 124 } });
