// Crashlytics adds a step to the iOS build that needs GoogleService-Info.plist.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = { dependencies: process.env.GOOGLE_SERVICES_PLIST ? {} : withoutSymbolUpload };
