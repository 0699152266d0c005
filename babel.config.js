module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['STAGEHOP_FEED_URL'] }],
    'react-native-worklets/plugin',
  ],
};
