import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useMemberQuery } from '../../api/member';
import { showToast } from '../../components';
import { useMember, useSelectLocation } from '../../session';
import { createStyles } from '../../theme';
import { buildLinkRoutes } from './links';

const useStyles = createStyles(() => ({ screen: { flex: 1, justifyContent: 'center' } }));

/**
 * Switches to the location of the link in its route params, and replaces itself with the item.
 * It mounts only after every `useDiscardGuard` has let the earlier screens close, so the switch,
 * which remounts all screens, cannot discard typed text.
 */
export function OpenLinkScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const link = useRoute().params;
  const selectLocation = useSelectLocation();
  // Mounting refetches the member, whose role can be newer than the cache.
  const { data: member, isFetching } = useMemberQuery(useMember());
  const hasAccess = Object.hasOwn(member.locationRoles, link.locationId);

  useEffect(() => {
    if (hasAccess) {
      selectLocation(link.locationId);
      navigation.reset({ routes: buildLinkRoutes(link) });
    } else if (!isFetching) {
      showToast('You no longer have access to that location', { tone: 'warning' });
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }, [hasAccess, isFetching, link, navigation, selectLocation]);

  return (
    <View style={styles.screen}>
      <ActivityIndicator size="large" aria-label="Opening" />
    </View>
  );
}
