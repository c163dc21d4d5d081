import i18next from 'i18next';
import { showMessage } from 'react-native-flash-message';
import { reportError } from '../platform/crashReports';
import { colors } from '../theme';

/** The text for a field's reason code. */
export const reasonText = (reason) => i18next.t([`reasons.${reason}`, 'reasons.invalid']);

/** The text for an API error, `{code, fields?, limit?}`, or for anything else that was thrown. */
export function errorText(error) {
  const [reason] = Object.values(error?.fields ?? {});
  if (reason && reason !== 'required' && i18next.exists(`reasons.${reason}`))
    return reasonText(reason);
  return i18next.t([
    `errors.${error?.code}_${error?.limit}`,
    `errors.${error?.code}`,
    'errors.internal',
  ]);
}

/** Refusals are plain objects. A thrown Error is a fault of ours. */
export function noteFault(error) {
  if (error instanceof Error) reportError(error);
}

export function showError(error) {
  noteFault(error);
  showMessage({ message: errorText(error), backgroundColor: colors.errorText, duration: 5000 });
}

export const showDone = (message) => showMessage({ message, backgroundColor: colors.success });
