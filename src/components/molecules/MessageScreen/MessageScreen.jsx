import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './styles';

/** A whole screen that holds one EmptyState, with `children` below it. It needs no navigator. */
export function MessageScreen({ children, ...emptyStateProps }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...emptyStateProps} />
        <View style={styles.secondaryAction}>{children}</View>
      </ScrollView>
    </SafeAreaView>
  );
}

MessageScreen.propTypes = { children: PropTypes.node };
