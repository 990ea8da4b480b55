import PropTypes from 'prop-types';
import { View } from 'react-native';

import { useIsOnline } from '../../../utils/useIsOnline';
import { Button } from '../../atoms/Button/Button';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** A Button that needs the server: offline it is disabled and shows `offlineReason`. */
export function OnlineButton({ offlineReason, isDisabled = false, ...buttonProps }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      {!isOnline && (
        <Text variant="caption" align="center">
          {offlineReason}
        </Text>
      )}
      <Button isDisabled={isDisabled || !isOnline} {...buttonProps} />
    </View>
  );
}

OnlineButton.propTypes = { offlineReason: PropTypes.string.isRequired, isDisabled: PropTypes.bool };
