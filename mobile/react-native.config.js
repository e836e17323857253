const { existsSync } = require('node:fs');
const path = require('node:path');

// Gradle and CocoaPods evaluate this file without the Expo CLI, which otherwise loads .env.
const envPath = path.join(__dirname, '.env');
if (existsSync(envPath)) process.loadEnvFile(envPath);

// A null platform turns autolinking off for that platform.
const firebasePlatforms = {
  android: process.env.FIREBASE_ANDROID_FILE ? {} : null,
  ios: process.env.FIREBASE_IOS_FILE ? {} : null,
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: firebasePlatforms },
    '@react-native-firebase/crashlytics': { platforms: firebasePlatforms },
    // A dependency of toastify-react-native, whose default icons Tapak does not render.
    'react-native-vector-icons': { platforms: { android: null, ios: null } },
    // On Android, expo-location reports the same flag with every fix.
    'react-native-turbo-mock-location-detector': { platforms: { android: null } },
  },
};
