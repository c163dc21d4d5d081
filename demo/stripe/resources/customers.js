import { newId } from '../books.js';
import { lookUp, readRoutes, required } from '../protocol.js';

const SESSION_SECONDS = 30 * 60;

export function customers({ books, time, stamp }) {
  const create = (params) =>
    books.put({
      ...stamp('cus', 'customer', params),
      email: params.email ?? null,
      livemode: false,
      name: params.name ?? null,
    });

  function remove(params, id) {
    books.put(lookUp(books, 'customer', id), { deleted: true, email: null, name: null });
    return { id, object: 'customer', deleted: true };
  }

  const createSession = (params) => ({
    object: 'customer_session',
    client_secret: newId('cuss_secret'),
    components: required(params, 'components'),
    created: time.now,
    customer: lookUp(books, 'customer', required(params, 'customer'), 'customer').id,
    expires_at: time.now + SESSION_SECONDS,
    livemode: false,
  });

  return {
    routes: {
      'POST /v1/customers': create,
      'DELETE /v1/customers/:id': remove,
      'POST /v1/customer_sessions': createSession,
      ...readRoutes(books, 'customer', ['email']),
    },
  };
}
