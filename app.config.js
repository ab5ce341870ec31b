const path = require('node:path');

const { version } = require('./package.json');

const HEADER_COLOR = '#0B1E3D';

// Absolute, because dev/app.config.js reuses this file from another project root.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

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
  ios: { bundleIdentifier: 'app.larkline.mobile' },
  android: {
    package: 'app.larkline.mobile',
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: HEADER_COLOR,
    },
    blockedPermissions: ['android.permission.WRITE_CONTACTS'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: resolveAsset('splash-icon.png'), imageWidth: 160, backgroundColor: HEADER_COLOR },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Larkline fills in a new contact from the person you pick.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Larkline uses the photos you pick on your pages.',
        cameraPermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.LARKLINE_API_URL },
};
