import { canSendCredentials } from './transportSecurity';

it.each([
  'https://notes.example.com',
  'http://localhost:8080',
  'http://nas',
  'http://studio.local',
  'http://10.0.2.2:8080',
  'http://172.31.0.1',
  'http://192.168.1.20',
  'http://100.101.102.103',
  'http://[::1]:8080',
  'http://[fd12:3456::1]',
])('allows credentials to be sent to %s', url => {
  expect(canSendCredentials(url)).toBe(true);
});

it.each([
  'http://notes.example.com',
  'http://203.0.113.5',
  'http://3405803781',
  'http://172.32.0.1',
  'http://100.128.0.1',
  'http://10.0.0.1.example.com',
  'http://localhost@example.com',
  'http://[2001:db8::1]',
])('refuses to send credentials to %s', url => {
  expect(canSendCredentials(url)).toBe(false);
});
