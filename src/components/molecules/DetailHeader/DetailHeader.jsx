import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../atoms/FocusedStatusBar/FocusedStatusBar';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

export function DetailHeader({ title, accessory }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="auto" />
      <View style={styles.row}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <View style={styles.content}>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      </View>
    </View>
  );
}

DetailHeader.propTypes = { title: PropTypes.string.isRequired, accessory: PropTypes.node };
