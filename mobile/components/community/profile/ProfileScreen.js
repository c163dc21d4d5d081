import { formatPhone } from '@naboplass/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMeQuery } from '../../../store/accountApi';
import Avatar from '../../ui/Avatar';
import Card from '../../ui/Card';
import LanguageToggle from '../../ui/LanguageToggle';
import Row from '../../ui/Row';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import AccountActions from './AccountActions';
import EditProfileModal from './EditProfileModal';

/** Each section's rows, as `[route, icon, text]`. */
const LINKS = {
  parking: [
    ['Vehicles', 'car-outline', 'vehicles.title'],
    ['PaymentHistory', 'receipt-text-outline', 'community.profile.payments'],
    ['Payouts', 'bank-outline', 'community.profile.payouts'],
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
        <Row last icon="translate" label={t('common.language')}>
          <LanguageToggle />
        </Row>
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
              />
            ))}
          </Card>
        </Section>
      ))}
      <AccountActions />
      {isEditing && <EditProfileModal me={me} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
