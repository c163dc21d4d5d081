import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useSpaceQuery } from '../../../store/searchApi';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import SpaceForm from './SpaceForm';
import { BLANK, draftKey, valuesOf } from './draft';

/** Lists a new space, edits `spaceId`, or lists a copy of `copyOf`. It opens on `step`. */
export default function SpaceFormScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { spaceId, copyOf, step } = route.params ?? {};
  const sourceId = spaceId ?? copyOf;
  const query = useSpaceQuery(sourceId ?? skipToken);
  const source = query.currentData;
  const title = t(spaceId ? 'owner.form.editTitle' : 'owner.form.newTitle');

  if (sourceId && !source?.isOwn) {
    const refused = source && { error: { code: 'not_found' } };
    return (
      <Screen title={title}>
        <QueryStatus query={{ ...query, ...refused }} />
      </Screen>
    );
  }

  const base = source ? valuesOf(source, format) : BLANK;
  const copyTitle = copyOf && { title: t('owner.form.copyTitle', { title: source.title }) };
  const key = draftKey(route.params);
  return (
    <SpaceForm
      key={key}
      draftKey={key}
      title={title}
      spaceId={spaceId}
      firstStep={step}
      fresh={{ base: { ...base, ...copyTitle }, version: source?.version }}
      onStale={query.refetch}
    />
  );
}
