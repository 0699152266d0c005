module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation, so it does not need this package's ML Kit pods.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
