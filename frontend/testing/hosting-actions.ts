import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Returns the props of the latest render of a `jest.fn` component. */
export function getLatestProps<Props>(component: ComponentType<Props>): Props {
  return (component as jest.Mock).mock.lastCall[0];
}
