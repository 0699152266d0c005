import { format } from 'node:util';

const messages = [];

for (const method of ['error', 'warn', 'info', 'log']) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  const output = messages.splice(0).join('\n');
  if (output) {
    throw new Error(`Unexpected console output:\n${output}`);
  }
});
