const { FIREBASE_PACKAGES, hasFirebase } = require('./firebase.config');

// Firebase's native code needs its files and dynamic frameworks, so without them it is left out.
const unlinked = hasFirebase ? [] : FIREBASE_PACKAGES;

module.exports = {
  dependencies: Object.fromEntries(
    unlinked.map((name) => [name, { platforms: { ios: null, android: null } }]),
  ),
};
