import { Component } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../../translations';
import ErrorState from '../errorState';

const CrashScreen = ({ onRetry }) => {
  const { t } = useTranslation();

  return (
    <View className="flex-1 bg-white">
      <ErrorState message={t('common.crashMessage')} onRetry={onRetry} />
    </View>
  );
};

/** Replaces children that throw while rendering with an error screen whose Retry remounts them. */
class ErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { hasError: false };
  }

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { children } = this.props;
    const { hasError } = this.state;

    return hasError ? <CrashScreen onRetry={() => this.setState({ hasError: false })} /> : children;
  }
}

export default ErrorBoundary;
