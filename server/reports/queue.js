import { found } from '../../domain/refusal.js';
import { personJson } from '../accounts/present.js';

const OPEN_REPORTS = `
  select r.*, ${personJson('subject')} as subject,
    (select json_build_object('id', s.id, 'title', s.title, 'address', s.address, 'rules', s.rules,
       'removed', s.removed_by is not null)
     from spaces s where r.target_type = 'space' and s.id = r.target_id) as space,
    (select json_build_object('text', m.text)
     from messages m where r.target_type = 'message' and m.id = r.target_id) as message
  from reports r
  join users subject on subject.id = r.subject_id
  where r.status = 'open'`;

// OFFSET 0 has the handler checked a report at a time, until the page is full.
export const reportsForAdmin = (db, { marketplaceId, viewerId }, limit, after) =>
  db.query(
    `${OPEN_REPORTS} and r.marketplace_id = $1 and r.seq > $3
       and exists (select from report_handlers where report_id = r.id and user_id = $2 offset 0)
     order by r.seq limit $4`,
    [marketplaceId, viewerId, after ?? 0, limit],
  );

/** The open reports that no admin can handle or, with `all`, every one. */
export const reportsForOperator = (db, { all, limit }) =>
  db.query(
    `${OPEN_REPORTS} and ($1 or not exists (select from report_handlers where report_id = r.id))
     order by r.seq limit $2`,
    [all, limit],
  );

/** Without an admin, the operator resolves it. The first to do so stays on record. */
export async function resolveReport(db, { reportId, adminId = null, now }) {
  const report = await db.one(
    `update reports r set status = 'resolved', resolved_at = coalesce(resolved_at, $3),
       resolved_by = case when status = 'open' then $2::uuid else resolved_by end
     where id = $1
       and ($2::uuid is null or exists (select from report_handlers where report_id = r.id and user_id = $2))
     returning *`,
    [reportId, adminId, now],
  );
  return found(report);
}
