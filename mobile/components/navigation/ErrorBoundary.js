import i18next from 'i18next';
import { Component } from 'react';
import { reportError } from '../../platform/crashReports';
import { forgetLink } from '../../platform/launchLink';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

export default class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch(error) {
    reportError(error);
  }

  handleRestart = () => {
    forgetLink();
    this.setState({ failed: false });
  };

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={i18next.t('common.crashed')}
        message={i18next.t('common.crashedHelp')}
      >
        <Button title={i18next.t('common.backToStart')} onPress={this.handleRestart} />
      </EmptyState>
    );
  }
}
