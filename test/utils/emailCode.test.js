import { extractEmailCode } from '../../utils/emailCode';

test.each([
  '482915',
  '482 915',
  '482-915\n',
  '\u200e482\u00a0915',
  '４８２９１５',
  'Your code is 482915. It works for 10 minutes.',
])('extracts the code from %j', (text) => {
  expect(extractEmailCode(text)).toBe('482915');
});

test('keeps leading zeros', () => {
  expect(extractEmailCode('004821')).toBe('004821');
});
