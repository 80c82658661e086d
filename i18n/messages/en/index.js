import about from './about.json';
import account from './account.json';
import blacklist from './blacklist.json';
import common from './common.json';
import compare from './compare.json';
import errors from './errors.json';
import history from './history.json';
import home from './home.json';
import ingredient from './ingredient.json';
import onboarding from './onboarding.json';
import premium from './premium.json';
import result from './result.json';
import scan from './scan.json';

export const en = {
  about,
  account,
  blacklist,
  common,
  compare,
  errors,
  history,
  home,
  ingredient,
  onboarding,
  premium,
  result,
  scan,
};
