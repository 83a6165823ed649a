const BRAND_COLOR = '#1560DB';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Vezne',
  slug: 'vezne',
  scheme: 'vezne',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.vezne' },
  android: {
    package: 'app.vezne',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F1F3F7',
        dark: { backgroundColor: '#0E1116' },
      },
    ],
  ],
};
