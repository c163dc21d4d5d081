import { finishSignIn } from '../platform/signIn';
import { loadToken, saveToken } from '../platform/tokenStore';
import { showError } from '../utils/feedback';
import { revokeToken } from '../utils/oauth';
import { selectToken, sessionEnded, sessionStarted } from './sessionSlice';

/** Starts from nothing, in case the app died while the last user's data was being wiped. */
export const beginSession = (token) => async (dispatch) => {
  dispatch(sessionEnded());
  await saveToken(token);
  dispatch(sessionStarted(token));
};

export const restoreSession = () => async (dispatch) => {
  try {
    const fresh = await finishSignIn();
    if (fresh) return await dispatch(beginSession(fresh));
    const token = await loadToken();
    dispatch(token ? sessionStarted(token) : sessionEnded());
  } catch {
    dispatch(sessionEnded());
    showError({ code: 'sign_in_failed' });
  }
};

/** The device forgets the session at once, whether or not the server can be told. */
export const signOut = () => (dispatch, getState) => {
  const token = selectToken(getState());
  dispatch(sessionEnded());
  return revokeToken(token).catch(() => {});
};
