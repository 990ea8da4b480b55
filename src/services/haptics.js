import * as Haptics from 'expo-haptics';

export const haptics = {
  playScan: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playStamp: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  playReward: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
