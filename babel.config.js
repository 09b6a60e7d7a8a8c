// Extends React Native's transforms with the constants that Expo modules expect.
module.exports = {presets: ['babel-preset-expo']};
