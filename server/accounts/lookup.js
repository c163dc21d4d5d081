import { Refusal } from '../../domain/refusal.js';
import { isId } from '../../domain/schemas/fields.js';
import { readEmail } from '../../domain/typed.js';

export const userByEmail = (db, email) =>
  db.one('select * from users where email = $1 and not deleted', [email]);

/** The user whom the operator means by an id or an e-mail address. */
export async function userNamed(db, typed) {
  const id = typed.trim().toLowerCase();
  const user = isId(id)
    ? await db.one('select * from users where id = $1 and not deleted', [id])
    : await userByEmail(db, readEmail(typed).value ?? null);
  if (!user) throw new Refusal('not_found', 'no user has that id or e-mail address');
  return user;
}
