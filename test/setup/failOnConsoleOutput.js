import { format } from 'node:util';

// Printed by React Native when react-native-modal first opens.
const EXPECTED_MESSAGE_PATTERN = /InteractionManager has been deprecated/;

const messages = [];

for (const method of ['error', 'warn', 'info', 'log']) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  const output = messages.splice(0).filter(message => !EXPECTED_MESSAGE_PATTERN.test(message));
  if (output.length > 0) {
    throw new Error(`Unexpected console output:\n${output.join('\n')}`);
  }
});
