import PropTypes from 'prop-types';
import { Switch } from 'react-native-paper';

import { useUpdatePref } from '../../api/notifications';
import { ListRow, showErrorToast } from '../../components';
import { useMember } from '../../session';
import { useTheme } from '../../theme';
import { useIsOnline } from '../../utils/useIsOnline';

export function AlertPrefRow({ name, icon, title, subtitle }) {
  const { colors } = useTheme();
  const { prefs } = useMember();
  const isOnline = useIsOnline();
  const updatePref = useUpdatePref(name, { onError: showErrorToast });
  const isOn = updatePref.isPending ? updatePref.variables : prefs[name];
  const togglePref = () => updatePref.mutate(!isOn);

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessible
          accessibilityLabel={title}
          accessibilityState={{ checked: isOn, disabled: !isOnline }}
          value={isOn}
          trackColor={{ false: colors.outline, true: isOnline ? colors.brand : colors.outline }}
          color={colors.onBrand}
          ios_backgroundColor={colors.outline}
          disabled={!isOnline}
          onValueChange={togglePref}
        />
      }
      // The row enlarges the switch's touch target. Screen readers use the switch itself.
      onPress={isOnline ? togglePref : undefined}
      role="none"
      aria-label={undefined}
      accessible={false}
      focusable={false}
    />
  );
}

AlertPrefRow.propTypes = {
  name: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string.isRequired,
};
