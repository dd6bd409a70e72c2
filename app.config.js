const { version } = require('./package.json');
const { themes } = require('./src/services/theme/tokens.json');

const APPLICATION_ID = 'ph.batayan.app';

// A native debug build loads its JavaScript from the dev server, so it alone needs INTERNET.
const isDebugBuild = process.env.APP_VARIANT === 'development';

const blockedPermissions = [
  ...(isDebugBuild ? [] : ['INTERNET']),
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Batayan',
  slug: 'batayan',
  version,
  scheme: 'batayan',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The stack's status bar options require this, and iOS 27 ignores the app-level alternative.
    infoPlist: { UIViewControllerBasedStatusBarAppearance: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      monochromeImage: './assets/images/icon-monochrome.png',
      backgroundColor: themes.light.primary,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/icon-foreground.png',
        imageWidth: 240,
        backgroundColor: themes.light.primary,
        dark: {
          image: './assets/images/icon-foreground.png',
          backgroundColor: themes.dark.background,
        },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
