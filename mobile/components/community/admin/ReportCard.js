import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useResolveReportMutation } from '../../../store/adminApi';
import Card from '../../ui/Card';
import Stack from '../../ui/Stack';
import StatusPill from '../../ui/StatusPill';
import Touchable from '../../ui/Touchable';
import PersonLine from '../PersonLine';
import AskingButton from './AskingButton';
import RemoveListingButton from './RemoveListingButton';
import Statement from './Statement';

export default function ReportCard({ item: report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [resolveReport] = useResolveReportMutation();
  const { space, message } = report;

  return (
    <Card>
      <PersonLine
        person={report.subject}
        detail={t('community.reports.reported', { date: format.date(report.createdAt) })}
      />
      <StatusPill
        tone="error"
        icon="flag-outline"
        text={t(`community.report.reasons.${report.reason}`)}
      />
      {space && (
        <Touchable onPress={() => navigation.navigate('SpaceDetail', { spaceId: space.id })}>
          <Statement
            label={t(space.removed ? 'community.reports.removedSpace' : 'community.reports.space')}
            text={[space.title, space.address, space.rules].filter(Boolean).join('\n')}
          />
        </Touchable>
      )}
      <Statement label={t('community.reports.message')} text={message?.text} />
      <Statement label={t('community.reports.text')} text={report.text} />
      <Stack row wrap>
        {space && !space.removed && (
          <RemoveListingButton marketplaceId={report.marketplaceId} space={space} />
        )}
        <AskingButton
          title={t('community.reports.resolve')}
          question={t('community.reports.resolveQuestion')}
          message={t('community.reports.resolveMessage')}
          onConfirm={() => resolveReport(report.id).unwrap()}
        />
      </Stack>
    </Card>
  );
}
