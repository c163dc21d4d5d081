import { parse } from '../../domain/schemas/fields.js';
import {
  emailSchema,
  newPasswordSchema,
  registrationSchema,
  signInSchema,
} from '../../domain/schemas/signIn.js';
import { setRefusalStatus, toRefusal } from '../http/errors.js';
import { createRouter } from '../http/router.js';
import { formBody } from './formBody.js';
import { createVisit } from './pages/visit.js';
import { createAddressThrottle } from './throttle.js';

/**
 * Each form by its path under /oauth. `admit` checks the page's address, and gives what `submit`
 * needs of it, or else the `refused` notice is shown.
 */
function defineForms({ credentials, oauth, passwordReset, mailer }) {
  const fromApp = { admit: oauth.readAuthorization, refused: 'badRequest' };
  return {
    authorize: {
      ...fromApp,
      async submit(body, authorization, visit) {
        const user = await credentials.verify(parse(signInSchema, body));
        visit.leave(await oauth.grant(authorization, user));
      },
    },
    register: {
      ...fromApp,
      async submit(body, authorization, visit) {
        const fields = { ...parse(registrationSchema, body), language: visit.language };
        visit.leave(await oauth.grant(authorization, await credentials.createUser(fields)));
      },
    },
    forgot: {
      ...fromApp,
      instead: mailer ? null : 'askOperator',
      async submit(body, _, visit) {
        await passwordReset.mailLink(parse(emailSchema, body).email, visit.language);
        visit.showNotice('mailSent');
      },
    },
    reset: {
      admit: passwordReset.liveToken,
      refused: 'deadLink',
      async submit(body, token, visit) {
        await passwordReset.setPassword(token, parse(newPasswordSchema, body).password);
        visit.showNotice('passwordChanged');
      },
    },
  };
}

export function signInRoutes(parts) {
  const { log, settings } = parts;
  const throttleAddress = createAddressThrottle(parts);

  const serve = (name, form) => async (req, res) => {
    const visit = createVisit(req, res, settings);
    let admitted;
    try {
      admitted = await form.admit(req.query);
      if (form.instead) return visit.showNotice(form.instead);
      if (req.method !== 'POST') return visit.showForm(name);
      await throttleAddress(req);
      await form.submit(req.body, admitted, visit);
    } catch (error) {
      const refusal = toRefusal(error, log);
      setRefusalStatus(res, refusal);
      const isBadAddress =
        refusal.code === 'not_found' || (refusal.code === 'invalid' && !admitted);
      if (isBadAddress) visit.showNotice(form.refused, refusal);
      else visit.showForm(name, refusal);
    }
  };

  const router = createRouter();
  for (const [name, form] of Object.entries(defineForms(parts))) {
    const handler = serve(name, form);
    router.get(`/oauth/${name}`, handler).post(`/oauth/${name}`, formBody, handler);
  }
  return router;
}
