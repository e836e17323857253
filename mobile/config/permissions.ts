/**
 * The texts of iOS's permission prompts. Android's prompts take no text from the app. The motion
 * prompt is never shown, but expo-location links Core Motion, so the App Store requires its text.
 */
export const IOS_PERMISSION_TEXTS = {
  id: {
    NSLocationWhenInUseUsageDescription:
      'Tapak membaca lokasi hanya saat Anda absen atau menentukan titik kantor, untuk memastikan Anda berada di kantor.',
    NSCameraUsageDescription:
      'Tapak memakai kamera untuk swafoto saat absen dan untuk memotret dokumen pendukung.',
    NSMotionUsageDescription: 'Tapak tidak membaca data gerakan atau kebugaran Anda.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Tapak reads your location only while you tap or set an office pin, to confirm that you are at the office.',
    NSCameraUsageDescription:
      'Tapak uses the camera for your selfie at each tap and to photograph supporting documents.',
    NSMotionUsageDescription: 'Tapak does not read your motion or fitness data.',
  },
};

export const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  // Reminders: shown on time, and scheduled again after a restart.
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
];

/** Declared by Expo's template or by a library, for features that Tapak does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
