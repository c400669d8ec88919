import type { ReactElement } from 'react';

export type PassRoutes = {
  Pass: { eventId: string };
  Scanner: { eventId: string };
};

export function renderPassScreens(): ReactElement {
  return <></>;
}
