import { useRef, useState } from 'react';
import { noteFault, showError } from '../utils/feedback';

/**
 * Runs async work one press at a time. A failure is flashed, or with `inline` left in `error`
 * for the caller to show, as it must inside a modal.
 */
export function useAction(work, { inline = false } = {}) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await work(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
      (inline ? noteFault : showError)(error);
    } finally {
      running.current = false;
    }
  }

  return { ...state, run };
}
