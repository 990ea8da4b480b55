import PropTypes from 'prop-types';

import { useAnnouncement } from '../../../utils/useAnnouncement';
import { Text } from '../Text/Text';

/** A Text, styled as a field's error by default, that screen readers speak when it appears. */
export function AlertText({ children, ...textProps }) {
  useAnnouncement(children);
  return (
    <Text variant="caption" color="error" role="alert" {...textProps}>
      {children}
    </Text>
  );
}

AlertText.propTypes = { children: PropTypes.string.isRequired };
