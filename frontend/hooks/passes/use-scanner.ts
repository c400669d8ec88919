import { useMemo } from 'react';
import { useStore } from 'zustand';

import { PassScanner, type ScannerState } from '../../stores/passes-scanner';
import { useServices } from '../use-services';

export interface Scanner extends ScannerState {
  handleCode(code: string): void;
  retry(): void;
}

export function useScanner(eventId: string): Scanner {
  const services = useServices();
  const scanner = useMemo(() => new PassScanner(services, eventId), [services, eventId]);
  return {
    ...useStore(scanner.state),
    handleCode: (code) => scanner.handleCode(code),
    retry: () => scanner.retry(),
  };
}
