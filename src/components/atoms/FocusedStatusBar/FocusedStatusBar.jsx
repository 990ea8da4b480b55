import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar only while its screen is focused; covered screens stay mounted. */
export function FocusedStatusBar(statusBarProps) {
  return useIsFocused() ? <StatusBar {...statusBarProps} /> : null;
}
