// Node already has the globals that Expo's runtime installs.
module.exports = {};
