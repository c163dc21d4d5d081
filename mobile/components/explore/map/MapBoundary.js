import { Component } from 'react';
import { reportError } from '../../../platform/crashReports';
import { canShowMap } from '../../../platform/Map';

/** Shows `fallback` in place of a map that this build lacks or that throws. */
export default class MapBoundary extends Component {
  state = { failed: !canShowMap() };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch(error) {
    reportError(error);
    this.props.onFail?.();
  }

  render() {
    return this.state.failed ? (this.props.fallback ?? null) : this.props.children;
  }
}
