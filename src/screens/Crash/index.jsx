import PropTypes from 'prop-types';

import { MessageScreen } from '../../components';

/** The fallback of the app's error boundary. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="error"
      title="Something went wrong"
      message="Dinewick ran into a problem. Your drafts are safe on this phone."
      action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
    />
  );
}

CrashScreen.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };
