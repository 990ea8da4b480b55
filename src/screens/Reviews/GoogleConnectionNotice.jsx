import PropTypes from 'prop-types';

import { useConnectGoogle } from '../../api/googleConnection';
import { Notice, showErrorToast } from '../../components';
import { useCurrentLocation } from '../../session';
import { useIsOnline } from '../../utils/useIsOnline';

const NOTICES = {
  not_connected: {
    tone: 'primary',
    icon: 'logo-google',
    title: 'Google isn’t connected',
    message: 'Connect your Google Business Profile to read and answer its reviews here.',
    staffMessage: 'Reviews will appear here once an owner connects Google.',
    actionLabel: 'Connect',
  },
  lost: {
    tone: 'warning',
    title: 'The connection to Google was lost',
    message: 'New reviews and replies are paused until you connect again.',
    staffMessage: 'New reviews are paused until an owner connects Google again.',
    actionLabel: 'Reconnect',
  },
  importing: {
    isLoading: true,
    title: 'Importing your Google reviews',
    message: 'This can take a few minutes. You can keep using the app.',
  },
};

export function GoogleConnectionNotice({ status }) {
  const location = useCurrentLocation();
  const isOnline = useIsOnline();
  const connectGoogle = useConnectGoogle(location.id);
  const { staffMessage, actionLabel, ...notice } = NOTICES[status];

  if (!actionLabel) {
    return <Notice {...notice} />;
  }
  if (!location.isOwner) {
    return <Notice {...notice} message={staffMessage} />;
  }
  const action = {
    label: actionLabel,
    isLoading: connectGoogle.isPending,
    isDisabled: !isOnline,
    onPress: () => connectGoogle.mutate(undefined, { onError: showErrorToast }),
  };
  return <Notice {...notice} action={action} />;
}

GoogleConnectionNotice.propTypes = { status: PropTypes.oneOf(Object.keys(NOTICES)).isRequired };
