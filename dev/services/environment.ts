import { LOOPBACK_HOST } from '../addresses';

/** The address at which the phone or browser reaches the machine that runs `npm run dev`. */
export const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

/** True under `npm run dev -- --live`. */
export const IS_LIVE = process.env.EXPO_PUBLIC_IS_LIVE === 'true';

export const IS_BROWSER = process.env.EXPO_OS === 'web';
