import PropTypes from 'prop-types';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TONES } from '../../../theme';
import { joinLabelParts } from '../../../utils/text';
import { Icon } from '../../atoms/Icon/Icon';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/**
 * A row of a ListCard or Sheet. `leading` replaces the `icon` tile. With `onPress` the row is a
 * button, and `trailing` defaults to a chevron (pass `null` for none).
 */
export function ListRow({
  title,
  subtitle,
  overline,
  icon,
  tone = 'primary',
  leading = icon && <IconTile icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const content = (
    <View style={[styles.row, style]}>
      {leading}
      <View style={styles.texts}>
        {overline && <Text variant="caption">{overline}</Text>}
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'onBackground'} align="left">
          {title}
        </Text>
        {subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      role="button"
      aria-label={joinLabelParts(overline, title, subtitle)}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </TouchableRipple>
  );
}

ListRow.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  overline: PropTypes.string,
  icon: PropTypes.string,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  leading: PropTypes.node,
  onPress: PropTypes.func,
  trailing: PropTypes.node,
  style: PropTypes.any,
};
