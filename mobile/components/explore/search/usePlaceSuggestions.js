import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { placesApi } from '../../../store/placesApi';

const TYPING_PAUSE_MS = 120;
const LEAST_LETTERS = 2;

/** Places for what is being typed. The last list stays until the one for the newest text comes. */
export function usePlaceSuggestions(text, near, limit) {
  const typed = text.trim();
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data, error, isFetching } = placesApi.usePlaceSuggestionsQuery(
    q.length >= LEAST_LETTERS ? { q, lat: near?.lat, lon: near?.lon, limit } : skipToken,
  );
  const isActive = typed.length >= LEAST_LETTERS;
  return {
    isActive,
    isSettled: isActive && q === typed && !isFetching,
    places: isActive && q.length >= LEAST_LETTERS && !error ? (data ?? []) : [],
    error,
  };
}
