import { enterText, pressControl } from './renderApp';
import { EMAIL_CODE } from '../fake-server/handlers/accounts';

export async function requestEmailCode(email = 'mia@example.com') {
  await enterText('Email address', email);
  await pressControl('Email me a code');
}

export async function enterEmailCode(code = EMAIL_CODE) {
  await enterText('6-digit code', code);
}
