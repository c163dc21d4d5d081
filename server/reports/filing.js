import { Refusal, found, invalid } from '../../domain/refusal.js';
import { DAY } from '../../domain/time.js';
import { insertRow } from '../db/columns.js';
import { visibleSpace } from '../spaces/access.js';

const MAX_REPORTS_A_DAY = 20;

// Where two users have met: the marketplace that the reporter names, if it is one of these, else
// that of their latest conversation, of a space that the reporter can see, or one that both are in.
const MEETING_PLACE = `
  select marketplace_id from (
    select s.marketplace_id, 1 as rank, c.created_at as since
    from conversations c join spaces s on s.id = c.space_id
    where (c.driver_id = $1 and c.owner_id = $2) or (c.driver_id = $2 and c.owner_id = $1)
    union all
    select s.marketplace_id, 2, s.created_at
    from spaces s join space_access($1) a on a.space_id = s.id
    where s.owner_id = $2 and a.is_visible
    union all
    select marketplace_id, 3, theirs.requested_at
    from memberships mine join memberships theirs using (marketplace_id)
    where mine.user_id = $1 and mine.status = 'approved'
      and theirs.user_id = $2 and theirs.status = 'approved'
  ) met
  order by marketplace_id is distinct from $3::uuid, rank, since desc
  limit 1`;

/** For each kind of target, whom a report is about and where; undefined if the reporter cannot know of it. */
const LOCATE = {
  async user(db, reporterId, { targetId, marketplaceId = null }) {
    return db.one(
      `select id as subject_id, (${MEETING_PLACE}) as marketplace_id from users where id = $2`,
      [reporterId, targetId, marketplaceId],
    );
  },
  async space(db, reporterId, { targetId }) {
    const { ownerId, marketplaceId } = await visibleSpace(db, reporterId, targetId);
    return { subjectId: ownerId, marketplaceId };
  },
  async message(db, reporterId, { targetId }) {
    return db.one(
      `select m.sender_id as subject_id, s.marketplace_id
       from messages m
       join conversations c on c.id = m.conversation_id
       join spaces s on s.id = c.space_id
       where m.id = $2 and $1 in (c.driver_id, c.owner_id)`,
      [reporterId, targetId],
    );
  },
};

export async function fileReport(db, { reporterId, input, now }) {
  const { subjectId, marketplaceId } = found(await LOCATE[input.targetType](db, reporterId, input));
  if (subjectId === reporterId) throw invalid({ targetId: 'yourself' });
  const { count } = await db.one(
    'select count(*) from reports where reporter_id = $1 and created_at > $2',
    [reporterId, new Date(now - DAY)],
  );
  if (count >= MAX_REPORTS_A_DAY) {
    throw new Refusal('over_limit', `at most ${MAX_REPORTS_A_DAY} reports in 24 hours`);
  }
  return insertRow(db, 'reports', {
    ...input,
    reporterId,
    subjectId,
    marketplaceId,
    createdAt: now,
  });
}
