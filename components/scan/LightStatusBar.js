import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** A dark screen stays mounted under a light one, so its status bar applies only while focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
