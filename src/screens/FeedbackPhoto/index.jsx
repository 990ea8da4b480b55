import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertText, FocusedStatusBar, IconButton } from '../../components';
import { spacing } from '../../theme';
import { CasePhoto } from './CasePhoto';
import { useStyles } from './styles';
import { ZoomableView } from './ZoomableView';

/** Route params: `{caseId}`, a case whose photo is ready. */
export function FeedbackPhotoScreen() {
  const { caseId } = useRoute().params;
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      {hasFailed ? (
        <AlertText variant="body" color="onBrand" align="center">
          The photo didn’t load. Check your connection and open it again.
        </AlertText>
      ) : (
        <ZoomableView>
          <CasePhoto
            caseId={caseId}
            contentFit="contain"
            allowDownscaling={false}
            onError={() => setHasFailed(true)}
          />
        </ZoomableView>
      )}
      <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
        <IconButton
          variant="onBrand"
          icon="close"
          label="Close photo"
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}
