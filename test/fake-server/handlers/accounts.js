import { randomUUID } from 'node:crypto';

import { createUserState } from '../builders';
import { HttpError } from '../HttpError';
import { serializeAccount } from '../serializers';

export const EMAIL_CODE = '482915';
const APPLE_NONCE = 'nonce-from-server';
const RESEND_DELAY_SECONDS = 30;

/** Adds `identity` to the user, after moving them into `state.existingAccount` if there is one. */
function linkIdentity(state, identity) {
  if (state.existingAccount) {
    const { profile, analyses } = createUserState(state.existingAccount);
    const mergedFlags = Object.entries(profile).map(([flag, isOn]) => [
      flag,
      isOn || state.profile[flag],
    ]);
    Object.assign(state, {
      userId: randomUUID(),
      token: randomUUID(),
      profile: Object.fromEntries(mergedFlags),
      analyses: [...state.analyses, ...analyses],
      existingAccount: null,
    });
  }
  Object.assign(state, identity);
  return { userId: state.userId, token: state.token };
}

export const accountHandlers = {
  create_anonymous_session(state) {
    Object.assign(state, createUserState({ labelEntries: state.labelEntries }));
    return { userId: state.userId, token: state.token };
  },

  get_account: serializeAccount,

  update_profile(state, { body }) {
    state.profile = body;
    return body;
  },

  delete_account(state) {
    Object.assign(state, createUserState());
  },

  send_email_code(_state, { body }) {
    if (!/^\S+@\S+\.\S+$/.test(body.email)) {
      throw new HttpError(422, 'invalid_email');
    }
    return { resendAfterSeconds: RESEND_DELAY_SECONDS };
  },

  link_email(state, { body }) {
    if (body.code !== EMAIL_CODE) {
      throw new HttpError(422, 'invalid_code');
    }
    return linkIdentity(state, { email: body.email.toLowerCase() });
  },

  create_apple_nonce: () => ({ nonce: APPLE_NONCE }),

  link_apple(state, { body }) {
    // The fake device uses the nonce as the identity token.
    if (body.identityToken !== APPLE_NONCE) {
      throw new HttpError(422, 'invalid_apple_token');
    }
    return linkIdentity(state, { isAppleLinked: true });
  },
};
