import { useTranslation } from 'react-i18next';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const TRAITS = [
  { name: 'own', icon: 'account-outline', color: 'brand', holds: (space) => space.isOwn },
  { name: 'charger', icon: 'ev-station', color: 'success', holds: (space) => space.hasCharger },
  { name: 'approval', icon: 'timer-sand', color: 'waiting', holds: (space) => !space.instantBook },
];

/** What a driver should know of a space before opening it. */
export default function SpaceTraits({ space }) {
  const { t } = useTranslation();
  const traits = TRAITS.filter(({ holds }) => holds(space));
  if (traits.length === 0) return null;
  return (
    <Stack row wrap gap={0} style={{ columnGap: 8 }}>
      {traits.map(({ name, icon, color }) => (
        <Stack key={name} row gap={2}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="small" color={color}>
            {t(`explore.traits.${name}`)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
