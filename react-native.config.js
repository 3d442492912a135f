module.exports = {
  dependencies: {
    // iOS syncs through CloudKit, so Google Sign-In is linked on Android only.
    '@react-native-google-signin/google-signin': {platforms: {ios: null}},
  },
};
