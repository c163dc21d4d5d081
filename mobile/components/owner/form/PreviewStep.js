import { useTranslation } from 'react-i18next';
import { useMeQuery } from '../../../store/accountApi';
import SpaceOverview from '../../explore/SpaceOverview';
import Notice from '../../ui/Notice';
import Section from '../../ui/Section';
import WeekPicture from '../hours/WeekPicture';
import { readField } from './draft';

export default function PreviewStep({ values, marketplace }) {
  const { t } = useTranslation();
  const { data: me } = useMeQuery();
  const { accessNote, ...shown } = values;
  const space = {
    ...shown,
    maxLengthCm: readField(values, 'maxLengthCm'),
    maxHeightCm: readField(values, 'maxHeightCm'),
    priceOrePerHour: readField(values, 'priceOrePerHour'),
    owner: me,
    marketplaceName: marketplace?.name,
  };
  return (
    <>
      <SpaceOverview space={space}>
        <Section title={t('owner.fields.windows')}>
          <WeekPicture windows={values.windows} />
        </Section>
      </SpaceOverview>
      {accessNote ? <Notice icon="lock-outline" text={t('owner.about.noteHint')} /> : null}
    </>
  );
}
