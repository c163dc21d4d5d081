import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { brandAlpha, colors, radii, shadows, sizes, spacing } from '../../theme';
import { useTabBadges } from '../messaging/useTabBadges';
import Badge from '../ui/Badge';
import ConnectionBanner from '../ui/ConnectionBanner';
import Frosted from '../ui/Frosted';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { TAB_SCREENS } from './screens';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const badges = useTabBadges();

  return (
    <View style={[styles.dock, { bottom: insets.bottom + sizes.tabBarLift }]}>
      <ConnectionBanner />
      <View role="tablist" style={styles.bar}>
        <Frosted>
          <View style={styles.tint} />
        </Frosted>
        {TAB_SCREENS.map(({ name, tab: icon }, index) => {
          const isActive = state.index === index;
          const color = isActive ? 'brand' : 'body';
          const title = t(`common.tabs.${name}`);
          const count = badges[name];
          return (
            <Touchable
              key={name}
              role="tab"
              label={count ? t('common.tabWithBadge', { title, count }) : title}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, isActive && styles.activeIcon]}>
                <Icon name={icon} size={22} color={color} />
              </View>
              <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
                {title}
              </Text>
              <Badge count={count} style={styles.badge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    start: spacing.field,
    end: spacing.field,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
    ...shadows.tabBar,
  },
  tint: { flex: 1, backgroundColor: brandAlpha(0.25) },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  icon: {
    width: 46,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  activeIcon: { backgroundColor: colors.page },
  badge: { position: 'absolute', top: 3, left: '56%' },
});
