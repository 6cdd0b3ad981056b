import { cleanup, configure } from '@testing-library/react-native';
import { phone } from './native/phone';

// Each wait is for a real server, often on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Replies arrive whenever the server sends them, which no act() can enclose.
const report = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) {
    report(message, ...details);
  }
};

afterEach(() => {
  cleanup();
  phone.reset();
});
