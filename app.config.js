const path = require('node:path');

const { FIREBASE_FILES, hasFirebase } = require('./firebase.config');
const { version } = require('./package.json');
const withAsyncStorageSize = require('./plugins/withAsyncStorageSize');

const HEADER_COLOR = '#0B1E3D';
const ACCENT_COLOR = '#2563EB';
// server/larkline/passkeys/well_known_router.py lists the same paths for iOS.
const APP_LINK_PATH_PREFIXES = ['/invitation/', '/portal/invitations/'];

const contactsPermission = 'Larkline fills in a new contact from the person you pick.';
const faceIDPermission = 'Larkline uses Face ID to unlock the app.';
const microphonePermission = 'Larkline uses the microphone for your calls.';
const photosPermission = 'Larkline uses the photos you pick in your pages, lessons and messages.';
// Never shown. The App Store requires the text from any binary that links WebRTC's camera code.
const cameraPermission = 'Calls in Larkline are voice only and do not use the camera.';

const appId = process.env.LARKLINE_APP_ID ?? 'app.larkline.mobile';
const buildNumber = process.env.LARKLINE_BUILD_NUMBER ?? '1';
const apiUrl = process.env.LARKLINE_API_URL;
const linkDomain = process.env.LARKLINE_LINK_DOMAIN ?? (apiUrl && new URL(apiUrl).hostname);

// Absolute, because dev/app.config.js reuses this file from another project root.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

const appLinkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({
    scheme: 'https',
    host: linkDomain,
    pathPrefix,
  })),
};

const firebasePlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase's Swift packages need dynamic linkage.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Larkline',
  slug: 'larkline',
  scheme: 'larkline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    associatedDomains: linkDomain
      ? [`applinks:${linkDomain}`, `webcredentials:${linkDomain}`]
      : undefined,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    // Keeps a call going while another app is in front.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: HEADER_COLOR,
    },
    // A backup would copy the cached contacts and messages off the phone.
    allowBackup: false,
    intentFilters: linkDomain ? [appLinkFilter] : [],
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    // Without it, Android 12 and later can deliver a reminder after its session has started.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-contacts', { contactsPermission }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      { image: resolveAsset('splash-icon.png'), imageWidth: 160, backgroundColor: HEADER_COLOR },
    ],
    [withAsyncStorageSize, { megabytes: 200 }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl, hasFirebase },
};
