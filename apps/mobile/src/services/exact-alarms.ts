import { Linking, Platform } from 'react-native';

const ANDROID_14 = 34;

/**
 * From Android 14, exact alarms are off until the lifter allows them. expo-notifications then sets
 * an inexact one, which the system may delay, and it has no way to tell which it did.
 */
export function needsAlarmConsent(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14;
}

export function openAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}
