// WatermelonDB runs on expo-sqlite here, so its own native code stays out of the phone apps.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = { dependencies: { '@nozbe/watermelondb': unlinked, '@nozbe/simdjson': unlinked } };
