import PropTypes from 'prop-types';

import { useLocationCounts } from '../../api/member';
import { Badge, Icon, IconTile, ListRow, Sheet } from '../../components';
import { useCurrentLocation, useMember, useSelectLocation } from '../../session';
import { ROLE_LABELS } from '../../utils/roles';
import { joinLabelParts } from '../../utils/text';
import { useStyles } from './styles';

function LocationRow({ id, name, role, isSelected, onPress }) {
  const styles = useStyles();
  const unreadCount = useLocationCounts(id)?.unreadCount ?? 0;
  const spokenLabel = joinLabelParts(
    name,
    ROLE_LABELS[role],
    `${unreadCount} unread`,
    isSelected && 'current',
  );
  return (
    <ListRow
      title={name}
      subtitle={ROLE_LABELS[role]}
      aria-label={spokenLabel}
      leading={<IconTile icon="storefront-outline" size="medium" isFilled={isSelected} />}
      trailing={
        <>
          <Badge count={unreadCount} />
          {isSelected && <Icon name="checkmark-circle" size={24} />}
        </>
      }
      onPress={onPress}
      style={[styles.locationRow, isSelected && styles.selectedLocationRow]}
    />
  );
}

LocationRow.propTypes = {
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  role: PropTypes.string.isRequired,
  isSelected: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

export function LocationSheet({ isOpen, onClose }) {
  const { locations, locationRoles } = useMember();
  const currentLocation = useCurrentLocation();
  const selectLocation = useSelectLocation();

  function handleSelect(locationId) {
    selectLocation(locationId);
    onClose();
  }

  return (
    <Sheet title="Your locations" isOpen={isOpen} onClose={onClose}>
      {locations.map(({ id, name }) => (
        <LocationRow
          key={id}
          id={id}
          name={name}
          role={locationRoles[id]}
          isSelected={id === currentLocation.id}
          onPress={() => handleSelect(id)}
        />
      ))}
    </Sheet>
  );
}

LocationSheet.propTypes = { isOpen: PropTypes.bool.isRequired, onClose: PropTypes.func.isRequired };
