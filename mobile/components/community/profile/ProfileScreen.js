import { formatPhone } from '@naboplass/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMeQuery } from '../../../store/accountApi';
import { spacing } from '../../../theme';
import Avatar from '../../ui/Avatar';
import Badge from '../../ui/Badge';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import LanguageToggle from '../../ui/LanguageToggle';
import Row from '../../ui/Row';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import { useAdminWork } from '../admin/useAdminWork';
import AccountActions from './AccountActions';
import EditProfileModal from './EditProfileModal';

/** Each section's rows, as `[route, icon, text]`. */
const LINKS = {
  parking: [
    ['Vehicles', 'car-outline', 'vehicles.title'],
    ['PaymentHistory', 'receipt-text-outline', 'money.history.title'],
    ['Earnings', 'chart-bar', 'money.earnings.title'],
    ['Payouts', 'bank-outline', 'money.payouts.title'],
  ],
  neighbourhood: [
    ['Marketplaces', 'home-group', 'community.list.title'],
    ['AdminOverview', 'shield-account-outline', 'community.admin.entry'],
    ['BlockedUsers', 'account-cancel-outline', 'community.blocked.title'],
  ],
};

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: me, refetch } = useMeQuery();
  const counts = { AdminOverview: useAdminWork() };
  const [isEditing, setIsEditing] = useState(false);
  const handleEdit = () => setIsEditing(true);
  // The profile is gone for a moment as the session ends.
  if (!me) return null;

  return (
    <Screen
      onRefresh={refetch}
      action={{ icon: 'pencil-outline', label: t('community.profile.edit'), onPress: handleEdit }}
    >
      <Stack gap="xs" style={styles.hero}>
        <Avatar name={me.displayName} size={80} />
        <Text variant="title" heading center>
          {me.displayName}
        </Text>
        {me.email && (
          <Text color="secondary" center>
            {me.email}
          </Text>
        )}
      </Stack>
      <Card rows>
        <Row
          icon="account-outline"
          label={t('auth.name')}
          value={me.displayName}
          onPress={handleEdit}
        />
        <Row
          icon="phone-outline"
          label={t('community.profile.phone')}
          value={formatPhone(me.phone)}
          onPress={handleEdit}
        />
        <Stack row wrap spread gap={0} style={styles.language}>
          <Stack row>
            <Icon name="translate" />
            <Text variant="row">{t('common.language')}</Text>
          </Stack>
          <LanguageToggle />
        </Stack>
      </Card>
      {Object.entries(LINKS).map(([section, links]) => (
        <Section key={section} title={t(`community.profile.sections.${section}`)}>
          <Card rows>
            {links.map(([route, icon, text], i) => (
              <Row
                key={route}
                icon={icon}
                label={t(text)}
                last={i === links.length - 1}
                onPress={() => navigation.navigate(route)}
              >
                <Badge count={counts[route]} />
              </Row>
            ))}
          </Card>
        </Section>
      ))}
      <AccountActions />
      {isEditing && <EditProfileModal me={me} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  language: { paddingVertical: spacing.sm },
});
