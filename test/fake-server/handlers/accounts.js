import { createUserState } from '../builders';
import { serializeAccount } from '../serializers';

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
};
