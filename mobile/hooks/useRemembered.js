import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { remember } from '../store/rememberedSlice';

/** Like useState, but kept between launches until the session ends. Setting undefined forgets. */
export function useRemembered(key, fallback) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.remembered[key]);
  const setValue = useCallback((next) => dispatch(remember({ key, value: next })), [dispatch, key]);
  return [value === undefined ? fallback : value, setValue];
}
