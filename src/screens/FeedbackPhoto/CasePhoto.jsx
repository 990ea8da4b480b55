import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getPhotoPath } from '../../api/feedback';
import { useServices } from '../../services/ServicesContext';
import { useSessionToken } from '../../session';

/** Fills its parent with a case's photo. Other props go to expo-image. */
export function CasePhoto({ caseId, ...imageProps }) {
  const { apiUrl } = useServices();
  const token = useSessionToken();
  const source = useMemo(
    () => ({ uri: apiUrl + getPhotoPath(caseId), headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, caseId, token],
  );
  return (
    <Image
      source={source}
      accessibilityLabel="The guest’s photo"
      // A copy on disk would outlive sign-out and the case's deletion.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

CasePhoto.propTypes = { caseId: PropTypes.string.isRequired };
