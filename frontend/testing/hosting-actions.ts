import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { advanceTime } from './render-app';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Returns the props of the latest render of a `jest.fn` component. */
export function getLatestProps<Props>(component: ComponentType<Props>): Props {
  return (component as jest.Mock).mock.lastCall[0];
}
