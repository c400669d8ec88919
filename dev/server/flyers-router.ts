import { Router } from 'express';

import { FLYER_WIDTHS, getFlyerPath, renderFlyer } from '../sample-data/flyers/render-flyer';
import { FLYER_NAMES } from '../sample-data/flyers/flyers';

export function createFlyersRouter(): Router {
  const router = Router();
  for (const name of FLYER_NAMES) {
    for (const width of Object.values(FLYER_WIDTHS)) {
      let png: Promise<Buffer> | undefined;
      router.get(getFlyerPath(name, width), async (_request, response) => {
        png ??= renderFlyer(name, width);
        response.type('png').send(await png);
      });
    }
  }
  return router;
}
