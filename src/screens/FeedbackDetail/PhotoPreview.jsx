import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Notice } from '../../components';
import { CasePhoto } from '../FeedbackPhoto/CasePhoto';
import { useStyles } from './styles';

export function PhotoPreview({ caseId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        tone="warning"
        icon="image-outline"
        message="The guest’s photo didn’t load. Check your connection."
        action={{ label: 'Try again', variant: 'text', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="Open the guest’s photo"
      onPress={() => navigation.navigate('FeedbackPhoto', { caseId })}
      style={({ pressed }) => [styles.photo, pressed && styles.pressed]}
    >
      <CasePhoto caseId={caseId} contentFit="cover" onError={() => setHasFailed(true)} />
      <View style={styles.expandBadge}>
        <Icon name="expand-outline" size={18} color="onBrand" />
      </View>
    </Pressable>
  );
}

PhotoPreview.propTypes = { caseId: PropTypes.string.isRequired };
