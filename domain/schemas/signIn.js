import { OAUTH_CLIENT_ID } from '../product.js';
import { readEmail } from '../typed.js';
import { oneOf, record, text, typed } from './fields.js';
import * as yup from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

const email = () => typed(readEmail, text(254)).required();
// Unlike other text, a password keeps its outer spaces.
const password = () => yup.string().strict().max(MAX_PASSWORD_LENGTH).required();
const newPassword = () => password().min(MIN_PASSWORD_LENGTH);

export const signInSchema = record({ email: email(), password: password() });
export const registrationSchema = record({ email: email(), password: newPassword() });
export const emailSchema = record({ email: email() });
export const newPasswordSchema = record({ password: newPassword() });

export const authorizationSchema = record({
  response_type: oneOf(['code']).required(),
  client_id: oneOf([OAUTH_CLIENT_ID]).required(),
  redirect_uri: text(500).required(),
  state: text(500).matches(/^[ -~]*$/),
  code_challenge: text(43)
    .matches(/^[\w-]{43}$/)
    .required(),
  code_challenge_method: oneOf(['S256']).required(),
});
