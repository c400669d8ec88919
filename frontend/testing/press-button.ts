import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses the control, and applies the promises and renders that follow. */
export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}
