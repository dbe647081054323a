module.exports = {
  dependencies: {
    // On iOS it would take the notification delegate from expo-notifications.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
