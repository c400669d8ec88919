import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import { useIsReducedMotion } from '../../hooks/use-device';
import { ScreenHeader } from '../ui/headers';
import { Screen } from '../ui/screen';

interface PickerModalProps {
  title: string;
  exit?: 'back' | 'close';
  onExit(): void;
  children: ReactNode;
}

/** A full-screen step of the event form. */
export function PickerModal({
  title,
  exit = 'close',
  onExit,
  children,
}: PickerModalProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useIsReducedMotion() ? 'none' : 'slide'}
      aria-label={title}
      onRequestClose={() => onExit()}
    >
      <Screen>
        <ScreenHeader title={title} exit={exit} onExit={onExit} />
        {children}
      </Screen>
    </Modal>
  );
}
