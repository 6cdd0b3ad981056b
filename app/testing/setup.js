/* global afterEach */
import { cleanup, configure } from '@testing-library/react-native';
import { phone } from './native/phone';

// Each wait is for a real server, often on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

function silence(level, pattern) {
  const report = console[level];
  console[level] = (message, ...details) => {
    if (!pattern.test(message)) {
      report(message, ...details);
    }
  };
}

// Replies arrive whenever the server sends them, which no act() can enclose.
silence('error', /not wrapped in act|not configured to support act/);
// The stack navigator still looks for it.
silence('warn', /InteractionManager has been deprecated/);

afterEach(() => {
  cleanup();
  phone.reset();
});
