import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useConfigQuery } from '../../../store/accountApi';
import Card from '../../ui/Card';
import Logo from '../../ui/Logo';
import Row from '../../ui/Row';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

const PARAGRAPHS = {
  terms: ['role', 'payment', 'cancellation', 'claims', 'conduct'],
  privacy: ['stored', 'shared', 'services', 'rights'],
  credits: ['addresses', 'fonts'],
};

export default function AboutScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { operator, tileCredit } = useConfigQuery().data ?? {};
  const writeToOperator = useAction(() => openURL(`mailto:${operator.email}`));
  const { version, extra } = Constants.expoConfig;

  return (
    <Screen title={t('community.about.title')}>
      <Stack gap="sm" style={styles.hero}>
        <Logo size={72} />
        <Text center>{t('auth.promise')}</Text>
      </Stack>
      {operator?.email && (
        <Section title={t('community.about.operator')}>
          <Card rows>
            <Row
              last
              icon="email-outline"
              label={operator.email}
              detail={operator.name}
              onPress={writeToOperator.run}
            />
          </Card>
        </Section>
      )}
      {Object.entries(PARAGRAPHS).map(([section, paragraphs]) => (
        <Section key={section} title={t(`community.about.${section}.title`)}>
          <Card>
            {paragraphs.map((name) => (
              <Text key={name}>{t(`community.about.${section}.${name}`)}</Text>
            ))}
            {section === 'credits' && tileCredit ? <Text>{tileCredit}</Text> : null}
          </Card>
        </Section>
      ))}
      <Text variant="caption" center selectable>
        {t('community.about.build', {
          version,
          commit: extra.build.commit,
          time: format.dateTime(extra.build.time),
        })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
