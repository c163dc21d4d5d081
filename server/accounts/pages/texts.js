import { PRODUCT_NAME } from '../../../domain/product.js';
import {
  MAX_PASSWORD_LENGTH as MAX,
  MIN_PASSWORD_LENGTH as MIN,
} from '../../../domain/schemas/signIn.js';

const nb = {
  languageName: 'Norsk',
  labels: { email: 'E-post', password: 'Passord' },
  passwordHint: `Minst ${MIN} tegn.`,
  links: {
    authorize: 'Tilbake til innlogging',
    register: 'Opprett konto',
    forgot: 'Glemt passordet?',
  },
  forms: {
    authorize: { title: 'Logg inn', submit: 'Logg inn' },
    register: { title: 'Opprett konto', submit: 'Opprett konto' },
    forgot: {
      title: 'Glemt passordet?',
      text: 'Vi sender deg en lenke der du kan velge et nytt.',
      submit: 'Send lenke',
    },
    reset: {
      title: 'Velg nytt passord',
      text: 'Du blir logget ut på alle enheter.',
      submit: 'Lagre passordet',
    },
  },
  notices: {
    badRequest: {
      title: 'Innloggingen kunne ikke starte',
      text: 'Gå tilbake til appen og prøv igjen.',
    },
    askOperator: {
      title: 'Glemt passordet?',
      text: 'Denne tjenesten sender ikke e-post. Be den som driver den, om en lenke der du kan velge nytt passord.',
    },
    mailSent: {
      title: 'Sjekk e-posten din',
      text: 'Hvis adressen har en konto, har vi sendt en lenke. Den virker i én time.',
    },
    deadLink: {
      title: 'Lenken virker ikke lenger',
      text: 'Den er brukt eller for gammel. Be om en ny fra innloggingen i appen.',
    },
    passwordChanged: {
      title: 'Passordet er endret',
      text: 'Gå tilbake til appen og logg inn med det nye passordet.',
    },
  },
  reasons: {
    email: {
      invalid: 'Skriv en e-postadresse, som navn@eksempel.no.',
      taken: 'Denne adressen har allerede en konto. Logg inn i stedet.',
      suspended: 'Kontoen er sperret. Kontakt den som driver tjenesten.',
    },
    password: {
      invalid: 'Skriv et passord.',
      too_short: `Passordet må ha minst ${MIN} tegn.`,
      too_long: `Passordet kan ha høyst ${MAX} tegn.`,
      wrong: 'Feil e-post eller passord.',
    },
  },
  rateLimited: (minutes) => `For mange forsøk. Prøv igjen om ${minutes} min.`,
  failed: 'Noe gikk galt hos oss. Prøv igjen om litt.',
  samplesTitle: 'Prøv en eksempelkonto',
  samplesText: 'Dette er en demo. Ingen ekte penger flyttes.',
  roles: { driver: 'Sjåfør', owner: 'Utleier', admin: 'Administrator' },
};

const en = {
  languageName: 'English',
  labels: { email: 'E-mail', password: 'Password' },
  passwordHint: `At least ${MIN} characters.`,
  links: {
    authorize: 'Back to sign-in',
    register: 'Create account',
    forgot: 'Forgot your password?',
  },
  forms: {
    authorize: { title: 'Sign in', submit: 'Sign in' },
    register: { title: 'Create account', submit: 'Create account' },
    forgot: {
      title: 'Forgot your password?',
      text: 'We will send you a link where you can choose a new one.',
      submit: 'Send link',
    },
    reset: {
      title: 'Choose a new password',
      text: 'You will be signed out on every device.',
      submit: 'Save password',
    },
  },
  notices: {
    badRequest: { title: 'Sign-in could not start', text: 'Go back to the app and try again.' },
    askOperator: {
      title: 'Forgot your password?',
      text: 'This service sends no e-mail. Ask its operator for a link where you can choose a new password.',
    },
    mailSent: {
      title: 'Check your e-mail',
      text: 'If the address has an account, we have sent a link. It works for one hour.',
    },
    deadLink: {
      title: 'This link no longer works',
      text: 'It has been used or is too old. Ask for a new one from sign-in in the app.',
    },
    passwordChanged: {
      title: 'Your password is changed',
      text: 'Go back to the app and sign in with the new password.',
    },
  },
  reasons: {
    email: {
      invalid: 'Enter an e-mail address, like name@example.com.',
      taken: 'This address already has an account. Sign in instead.',
      suspended: 'This account is suspended. Contact the operator of the service.',
    },
    password: {
      invalid: 'Enter a password.',
      too_short: `The password needs at least ${MIN} characters.`,
      too_long: `The password can have at most ${MAX} characters.`,
      wrong: 'Wrong e-mail or password.',
    },
  },
  rateLimited: (minutes) => `Too many attempts. Try again in ${minutes} min.`,
  failed: 'Something went wrong on our side. Try again shortly.',
  samplesTitle: 'Try a sample account',
  samplesText: 'This is a demo. No real money moves.',
  roles: { driver: 'Driver', owner: 'Owner', admin: 'Administrator' },
};

export const TEXTS = { nb, en };

export const resetMail = {
  nb: (link) => ({
    subject: `Nytt passord i ${PRODUCT_NAME}`,
    text: `Velg nytt passord her innen én time:\n\n${link}\n\nHvis du ikke ba om dette, kan du se bort fra e-posten.\n`,
  }),
  en: (link) => ({
    subject: `A new password for ${PRODUCT_NAME}`,
    text: `Choose a new password here within one hour:\n\n${link}\n\nIf you did not ask for this, you can ignore this e-mail.\n`,
  }),
};
