import PropTypes from 'prop-types';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { TONES, useTheme } from '../../../theme';
import { joinLabelParts } from '../../../utils/text';
import { useAnnouncement } from '../../../utils/useAnnouncement';
import { Button } from '../../atoms/Button/Button';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** A tinted message within a screen. `action` holds the props of its optional Button. */
export function Notice({ title, message, tone = 'info', icon, isLoading = false, action }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, container, icon: toneIcon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError && joinLabelParts(title, message));
  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }]}>
      <View style={styles.row}>
        {isLoading ? (
          <ActivityIndicator size={20} color={colors[color]} aria-hidden />
        ) : (
          <Icon name={icon ?? toneIcon} color={color} />
        )}
        <View style={styles.texts} accessible role={isError ? 'alert' : 'status'}>
          {title && (
            <Text variant="subheading" color={color}>
              {title}
            </Text>
          )}
          <Text variant={title ? 'caption' : 'label'} color={color}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button tone={tone} isCompact {...action} />}
    </View>
  );
}

Notice.propTypes = {
  title: PropTypes.string,
  message: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  icon: PropTypes.string,
  isLoading: PropTypes.bool,
  action: PropTypes.object,
};
