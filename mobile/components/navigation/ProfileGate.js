import { useSocketConnection } from '../../hooks/useSocketConnection';
import { useMeQuery } from '../../store/accountApi';
import FirstTimeScreen from '../auth/FirstTimeScreen';
import QueryStatus from '../ui/QueryStatus';
import AppNavigator from './AppNavigator';

/** A saved profile lets the user in at once, without waiting for the network. */
export default function ProfileGate() {
  const query = useMeQuery();
  useSocketConnection();

  const me = query.data;
  if (!me) return <QueryStatus query={query} />;
  return me.displayName && me.phone ? <AppNavigator /> : <FirstTimeScreen />;
}
