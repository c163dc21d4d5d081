import { LANGUAGES } from '../../../domain/product.js';
import { MIN_PASSWORD_LENGTH } from '../../../domain/schemas/signIn.js';
import { definePage, pageLanguage } from '../../pages/index.js';
import { TEXTS } from './texts.js';

const formPage = definePage(new URL('form.hbs', import.meta.url), TEXTS);
const noticePage = definePage(new URL('notice.hbs', import.meta.url), TEXTS);

// Not type=email: browsers differ in what they make of æ, ø and å there.
const EMAIL = { name: 'email', type: 'text', inputmode: 'email', autocomplete: 'username' };
const PASSWORD = { name: 'password', type: 'password', autocomplete: 'current-password' };
const NEW_PASSWORD = { ...PASSWORD, autocomplete: 'new-password', minlength: MIN_PASSWORD_LENGTH };

const FORMS = {
  authorize: { fields: [EMAIL, PASSWORD], links: ['register', 'forgot'] },
  register: { fields: [EMAIL, NEW_PASSWORD], links: ['authorize'] },
  forgot: { fields: [EMAIL], links: ['authorize'] },
  reset: { fields: [NEW_PASSWORD], links: [] },
};

const NOTICES = {
  badRequest: { links: [], showsCause: true },
  askOperator: { links: ['authorize'], showsOperator: true },
  mailSent: { links: ['authorize'] },
  deadLink: { links: [] },
  passwordChanged: { links: [] },
};

function describeField(field, t, typed, reason) {
  return {
    ...field,
    label: t.labels[field.name],
    hint: field.minlength && t.passwordHint,
    // A password is never written into a page.
    value: field.type === 'password' ? '' : typed,
    error: reason && (t.reasons[field.name][reason] ?? t.reasons[field.name].invalid),
  };
}

function describeFailure(t, { code, extra }) {
  if (code === 'invalid') return null;
  return code === 'rate_limited' ? t.rateLimited(Math.ceil(extra.retryAfterS / 60)) : t.failed;
}

/** One request to the sign-in pages. Every link carries the app's request along in its query. */
export function createVisit(req, res, { sampleAccounts, operator }) {
  const language = pageLanguage(req);
  const t = TEXTS[language];
  const queryIn = (code) => `?${new URLSearchParams({ ...req.query, ui_locales: code })}`;
  const linkTo = (name) => ({ href: `/oauth/${name}${queryIn(language)}`, label: t.links[name] });
  const other = LANGUAGES.find((code) => code !== language);

  return {
    language,
    leave: (url) => res.redirect(303, url),

    showForm(name, refusal) {
      const { fields, links } = FORMS[name];
      const samples = name === 'authorize' ? sampleAccounts : [];
      formPage(res, language, {
        ...t.forms[name],
        action: linkTo(name).href,
        failure: refusal && describeFailure(t, refusal),
        fields: fields.map((field) =>
          describeField(field, t, req.body?.[field.name], refusal?.extra.fields?.[field.name]),
        ),
        links: links.map(linkTo),
        samples: samples.map((account) => ({ ...account, role: t.roles[account.role] })),
        otherLanguage: { code: other, name: TEXTS[other].languageName, href: queryIn(other) },
      });
    },

    showNotice(name, refusal) {
      const { links, showsCause, showsOperator } = NOTICES[name];
      noticePage(res, language, {
        ...t.notices[name],
        cause: showsCause && refusal.message,
        operator: showsOperator && operator,
        links: links.map(linkTo),
      });
    },
  };
}
