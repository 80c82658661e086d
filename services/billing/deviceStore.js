import { Platform } from 'react-native';

/** @type {import('../api/schema').Store} */
export const DEVICE_STORE = Platform.OS === 'android' ? 'play_store' : 'app_store';
