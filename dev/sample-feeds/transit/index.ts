import { createTransitFeeds } from './transit-feeds';

export const transitFeeds = createTransitFeeds({
  usesCaptures: Boolean(process.env.REAL_DATA_DIRECTORY),
  getNowMs: Date.now,
});
