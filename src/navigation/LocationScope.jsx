import PropTypes from 'prop-types';
import { Fragment } from 'react';

import { useCurrentLocation } from '../session';

/** Remounts a screen when the location changes, so that none of its state carries over. */
function LocationScope({ children }) {
  const location = useCurrentLocation();
  return location && <Fragment key={location.id}>{children}</Fragment>;
}

LocationScope.propTypes = { children: PropTypes.node };

/** A navigator's `screenLayout`. */
export const renderLocationScope = ({ children }) => <LocationScope>{children}</LocationScope>;
