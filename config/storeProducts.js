export const APP_STORE_PRODUCT_IDS = {
  monthly: 'app.dewcode.premium.monthly',
  annual: 'app.dewcode.premium.annual',
};

/** Google Play has one product, whose base plan ids are the PLAN_IDS. */
export const PLAY_PRODUCT_ID = 'premium';

export const PLAN_IDS = ['monthly', 'annual'];

export const SUBSCRIPTION_SETTINGS_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: `https://play.google.com/store/account/subscriptions?sku=${PLAY_PRODUCT_ID}&package=app.dewcode`,
};
