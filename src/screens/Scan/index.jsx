import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState, Screen } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { QueuePill } from '../Loyalty/QueuePill';
import { ManualEntry } from './ManualEntry';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export function ScanScreen() {
  const navigation = useNavigation();
  const { externalLinks } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const openCard = (code) => navigation.navigate('CardHolder', { code });

  const explanations = {
    undetermined: {
      icon: 'camera-outline',
      title: 'Scan cards with the camera',
      message: 'The camera only reads the code on a guest’s card. No pictures are taken.',
      action: { label: 'Continue', variant: 'filled', onPress: requestPermission },
    },
    denied: {
      icon: 'videocam-off-outline',
      tone: 'warning',
      title: 'Camera access is off',
      message: 'To scan cards, allow the camera in your phone’s settings. Or type the code below.',
      action: { label: 'Open settings', onPress: () => externalLinks.openSettings() },
    },
    failed: {
      icon: 'videocam-off-outline',
      tone: 'error',
      title: 'The camera didn’t start',
      message: 'Another app may be using it. You can type the code below instead.',
      action: { label: 'Try again', onPress: () => setHasCameraFailed(false) },
    },
  };
  const explanation = explanations[hasCameraFailed ? 'failed' : permission];

  return (
    <Screen
      title="Scan a card"
      headerAccessory={<QueuePill />}
      isScrollable={Boolean(explanation)}
      footer={<ManualEntry onSubmit={openCard} />}
    >
      {explanation && <EmptyState {...explanation} />}
      {!explanation && permission && (
        <Viewfinder onCode={openCard} onError={() => setHasCameraFailed(true)} />
      )}
    </Screen>
  );
}
