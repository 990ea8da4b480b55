import PropTypes from 'prop-types';

import { removePersistedCaches } from '../../api/persistence';
import { MessageScreen } from '../../components';

/** The fallback of the app's error boundary. */
export function CrashScreen({ resetErrorBoundary }) {
  // A cached response that caused the error would cause it again.
  const restartApp = () => removePersistedCaches().finally(resetErrorBoundary);

  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="error"
      title="Something went wrong"
      message="Dinewick ran into a problem. Your drafts are safe on this phone."
      action={{ label: 'Try again', onPress: restartApp }}
    />
  );
}

CrashScreen.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };
