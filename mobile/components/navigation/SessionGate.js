import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { useRecovery } from '../../hooks/useRecovery';
import { applyLanguage } from '../../locales';
import WelcomeScreen from '../auth/WelcomeScreen';
import ProfileGate from './ProfileGate';

export default function SessionGate() {
  const { restored, token } = useSelector((state) => state.session);
  const language = useSelector((state) => state.language);
  useLayoutEffect(() => applyLanguage(language), [language]);
  useRecovery();

  if (!restored) return null;
  return token ? <ProfileGate key={token} /> : <WelcomeScreen />;
}
