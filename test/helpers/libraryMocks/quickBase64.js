/* A mock of react-native-quick-base64. */

export const fromByteArray = bytes => Buffer.from(bytes).toString('base64');
export const toByteArray = base64 => Uint8Array.from(Buffer.from(base64, 'base64'));
