import type { ExpoConfig } from 'expo/config';

const DEEP = '#12384A';
const applicationId = process.env.FELTBOG_APP_ID ?? 'dk.feltbog.app';
const androidMapsKey = process.env.FELTBOG_ANDROID_MAPS_KEY;

const reasons = {
  location: {
    en: 'Feltbog fills in where a find was made, and shows the nature around you.',
    da: 'Feltbog udfylder, hvor et fund er gjort, og viser naturen omkring dig.',
  },
  camera: {
    en: 'Feltbog takes photos to document your finds.',
    da: 'Feltbog tager fotos som dokumentation af dine fund.',
  },
  photos: {
    en: 'Feltbog attaches the photos you choose to your finds.',
    da: 'Feltbog føjer de fotos, du vælger, til dine fund.',
  },
};

const iosTexts = (language: 'da' | 'en') => ({
  ios: {
    NSLocationWhenInUseUsageDescription: reasons.location[language],
    NSCameraUsageDescription: reasons.camera[language],
    NSPhotoLibraryUsageDescription: reasons.photos[language],
  },
});

export default {
  name: 'Feltbog',
  slug: 'feltbog',
  scheme: 'feltbog',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { da: iosTexts('da'), en: iosTexts('en') },
  ios: { bundleIdentifier: applicationId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: DEEP },
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: DEEP },
  plugins: [
    // A route that is loaded on demand cannot be opened without signal.
    ['expo-router', { asyncRoutes: false }],
    'expo-sqlite',
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 160, backgroundColor: DEEP }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['da', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      { cameraPermission: reasons.camera.en, photosPermission: reasons.photos.en, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.location.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: {
    eas: { projectId: process.env.FELTBOG_EAS_PROJECT_ID },
    serverUrl: process.env.FELTBOG_SERVER_URL,
    hasAndroidMapsKey: Boolean(androidMapsKey),
  },
} satisfies ExpoConfig;
