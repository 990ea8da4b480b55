import PropTypes from 'prop-types';
import { View } from 'react-native';

import { useStyles } from './styles';

/** Hides the screens from TalkBack, which has no modal views, while a dialog or sheet covers them. */
export function ModalUnderlay({ isCovered, children }) {
  return (
    <View
      // Collapsing would re-parent the native screens.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={useStyles().underlay}
    >
      {children}
    </View>
  );
}

ModalUnderlay.propTypes = { isCovered: PropTypes.bool.isRequired, children: PropTypes.node };
