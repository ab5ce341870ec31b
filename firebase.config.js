const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: path.join(__dirname, 'google-services.json'),
  ios: path.join(__dirname, 'GoogleService-Info.plist'),
};

module.exports = { FIREBASE_FILES, hasFirebase: Object.values(FIREBASE_FILES).every(existsSync) };
