const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const BRAND_COLOR = '#1560DB';
const APP_ID = 'app.vezne';
const WHATSAPP_SCHEME = 'whatsapp';

const USAGE_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Vezne uses the camera to add photos to your clinic’s records.',
    NSFaceIDUsageDescription: 'Vezne uses Face ID to unlock your clinic’s records.',
    NSPhotoLibraryUsageDescription:
      'Vezne adds only the photos you choose to your clinic’s records.',
  },
  tr: {
    NSCameraUsageDescription:
      'Vezne, klinik kayıtlarınıza fotoğraf eklemek için kamerayı kullanır.',
    NSFaceIDUsageDescription: 'Vezne, klinik kayıtlarınızın kilidini açmak için Face ID kullanır.',
    NSPhotoLibraryUsageDescription:
      'Vezne yalnızca seçtiğiniz fotoğrafları klinik kayıtlarınıza ekler.',
  },
};

// Expo's template and libraries declare these. The system's photo picker needs no permission.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** A passkey belongs to the server's host name, so iOS must know it when the app is built. */
function listAssociatedDomains() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return apiUrl?.startsWith('https://')
    ? [`webcredentials:${new URL(apiUrl).hostname}`]
    : undefined;
}

/** expo-camera's plugin has no option for this Gradle property, which leaves Google's ML Kit out. */
function disableDocumentScanner(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return gradleConfig;
  });
}

/** Lets Linking.canOpenURL detect WhatsApp on Android. */
function addWhatsAppQuery(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { queries } = manifestConfig.modResults.manifest;
    const intent = {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': WHATSAPP_SCHEME } }],
    };
    // A prebuild over an existing project applies each plugin again.
    if (!JSON.stringify(queries).includes(WHATSAPP_SCHEME)) {
      queries.push({ intent: [intent] });
    }
    return manifestConfig;
  });
}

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
  locales: { en: { ios: USAGE_TEXTS.en }, tr: { ios: USAGE_TEXTS.tr } },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: listAssociatedDomains(),
    // The plugins below keep these texts in place of their defaults.
    infoPlist: { ...USAGE_TEXTS.en, LSApplicationQueriesSchemes: [WHATSAPP_SCHEME] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android may deliver an appointment reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    'expo-image',
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    // Its rules keep the app's files out of a device-to-device transfer, which ignores allowBackup.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F1F3F7',
        dark: { backgroundColor: '#0E1116' },
      },
    ],
    addWhatsAppQuery,
    disableDocumentScanner,
  ],
};
