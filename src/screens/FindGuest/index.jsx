import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useHolderSearch, usePrimeHolder } from '../../api/loyaltyHolders';
import {
  Avatar,
  CardSkeleton,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  TextField,
} from '../../components';
import { useCurrentLocation } from '../../session';
import { formatCode } from '../../utils/cardCodes';
import { formatDay } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useIsOnline } from '../../utils/useIsOnline';
import { useStyles } from './styles';

const SEARCH_DEBOUNCE_MS = 200;

const NO_HOLDERS = {
  icon: 'people-outline',
  title: 'No card holders yet',
  message: 'Guests appear here once they join with the code under “Invite a guest”.',
};
const NO_MATCH = {
  icon: 'search-outline',
  title: 'No guest by that name',
  message: 'Try just the first letters of their first or last name.',
};

/** Returns the facts that tell two guests of the same name apart. */
function describeHolder({ code, stamps, lastStampedAt }, timezone) {
  const lastStamp = lastStampedAt ? `\nLast stamp: ${formatDay(lastStampedAt, timezone)}` : '';
  return `${formatCode(code)} · ${formatCount(stamps, 'stamp')}${lastStamp}`;
}

export function FindGuestScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const location = useCurrentLocation();
  const isOnline = useIsOnline();
  const primeHolder = usePrimeHolder();
  const [text, setText] = useState('');
  const name = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const searchQuery = useHolderSearch(location.id, name);
  const isWaitingForConnection = !isOnline && (searchQuery.isPlaceholderData || !searchQuery.data);

  function openHolder(holder) {
    Keyboard.dismiss();
    primeHolder(holder);
    navigation.navigate('CardHolder', { code: holder.code });
  }

  const renderItem = ({ item: holder }) => (
    <ListRow
      leading={<Avatar name={holder.name} />}
      title={holder.name}
      subtitle={describeHolder(holder, location.timezone)}
      onPress={() => openHolder(holder)}
    />
  );

  return (
    <Screen
      title="Find a guest"
      isScrollable={isWaitingForConnection}
      updatedAt={searchQuery.dataUpdatedAt}
      toolbar={
        <View style={styles.toolbar}>
          <TextField
            label="Guest’s name"
            icon="search-outline"
            value={text}
            onChangeText={setText}
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
      }
    >
      {isWaitingForConnection ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="Search once you’re back online"
          message="You can still scan a card or type its code, and stamp it offline."
        />
      ) : (
        <PagedList
          isGrouped
          query={searchQuery}
          renderItem={renderItem}
          empty={name ? NO_MATCH : NO_HOLDERS}
          skeleton={<CardSkeleton cardCount={4} lineCount={0} />}
        />
      )}
    </Screen>
  );
}
