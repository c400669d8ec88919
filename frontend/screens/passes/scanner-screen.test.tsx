import { AppError } from '@quadhop/domain/errors/app-error';
import { getCheckInCountContract, scanPassContract } from '@quadhop/domain/passes/contracts';
import { CODE_COOLDOWN_MS } from '@quadhop/domain/passes/scan-filter';
import { buildEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { TEST_PASS_TOKEN } from '@quadhop/domain/testing/pass-builders';
import { act, screen } from '@testing-library/react-native';

import { CHECK_IN_POLL_INTERVAL_MS } from '../../hooks/passes/use-check-in-count';
import { useDeviceStore } from '../../stores/device-store';
import { RESULT_DISPLAY_MS, SCAN_TIMEOUT_MS } from '../../stores/passes-scanner';
import { pressButton } from '../../testing/press-button';
import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const FIRST_CODE = `event-1.${TEST_PASS_TOKEN}`;
const SECOND_CODE = `event-1.${'B'.repeat(43)}`;

async function renderScanner({ coHostIds = ['member'], permission = 'granted' } = {}) {
  const services = createTestServices({
    documents: { events: [buildEvent({ coHostIds, rsvpCount: 108 })] },
  });
  const { camera, functions } = services;
  camera.permission = permission;
  functions.setHandler(scanPassContract, () => ({ status: 'valid' }));
  functions.setHandler(getCheckInCountContract, () => ({ checkedInCount: 46 }));
  await renderApp(services, { screen: 'Scanner', params: { eventId: 'event-1' } });
  const getPreviewProps = () => camera.Preview.mock.lastCall[0];
  return {
    ...services,
    getPreviewProps,
    showCode: (code) => act(async () => getPreviewProps().onCode(code)),
    getScanIds: () => functions.getRequests(scanPassContract).map(({ scanId }) => scanId),
  };
}

describe('results', () => {
  it.each([
    ['valid', 'Valid', 'success'],
    ['alreadyUsed', 'Already used', 'warning'],
    ['wrongEvent', 'Wrong event', 'error'],
    ['revoked', 'Revoked', 'error'],
  ])('shows %s as "%s" with the %s haptic', async (status, expectedTitle, expectedHaptic) => {
    const { functions, showCode, system } = await renderScanner();
    functions.setHandler(scanPassContract, () => ({ status }));
    await showCode(FIRST_CODE);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(system.playHaptic.mock.calls).toEqual([[expectedHaptic]]);
  });

  it('shows the time of first use', async () => {
    const { functions, showCode } = await renderScanner();
    functions.setHandler(scanPassContract, () => ({
      status: 'alreadyUsed',
      usedAt: TEST_NOW.toISOString(),
    }));
    await showCode(FIRST_CODE);
    expect(screen.getByText('First scanned at 6:41 PM')).toBeOnTheScreen();
  });

  it('refuses another kind of QR code without a request', async () => {
    const { showCode, getScanIds } = await renderScanner();
    await showCode('https://menu.example/');
    expect(screen.getByText('Not an event pass')).toBeOnTheScreen();
    expect(getScanIds()).toEqual([]);
  });

  it('sends the scanner’s event id, not the one in the code', async () => {
    const { functions, showCode } = await renderScanner();
    await showCode(`event-2.${TEST_PASS_TOKEN}`);
    expect(functions.getRequests(scanPassContract)).toMatchObject([{ eventId: 'event-1' }]);
  });

  it('clears Valid after the code leaves the view', async () => {
    const { showCode } = await renderScanner();
    await showCode(FIRST_CODE);
    await advanceTime(RESULT_DISPLAY_MS);
    expect(screen.queryByText('Valid')).toBeNull();
  });

  it('drops the previous Valid while the next code is checked', async () => {
    const { functions, showCode } = await renderScanner();
    await showCode(FIRST_CODE);
    functions.setHandler(scanPassContract, () => new Promise(() => undefined));
    await showCode(SECOND_CODE);
    expect(screen.queryByText('Valid')).toBeNull();
  });
});

describe('continuous scanning', () => {
  it('sends one request for a code that stays in view', async () => {
    const { showCode, getScanIds } = await renderScanner();
    await showCode(FIRST_CODE);
    await advanceTime(CODE_COOLDOWN_MS);
    await showCode(FIRST_CODE);
    await advanceTime(CODE_COOLDOWN_MS);
    await showCode(FIRST_CODE);
    expect(getScanIds()).toHaveLength(1);
  });

  it('scans the next guest without a tap', async () => {
    const { showCode, getScanIds } = await renderScanner();
    await showCode(FIRST_CODE);
    await showCode(SECOND_CODE);
    expect(getScanIds()).toHaveLength(2);
  });

  it('gives a code that returns after its cooldown a new scanId', async () => {
    const { showCode, getScanIds } = await renderScanner();
    await showCode(FIRST_CODE);
    await advanceTime(CODE_COOLDOWN_MS + 1);
    await showCode(FIRST_CODE);
    expect(new Set(getScanIds()).size).toBe(2);
  });
});

describe('failures', () => {
  async function renderFailedScan() {
    const scanner = await renderScanner();
    scanner.functions.setHandler(scanPassContract, () =>
      Promise.reject(new AppError('unreachable', '')),
    );
    await scanner.showCode(FIRST_CODE);
    return scanner;
  }

  it('retries with the same scanId', async () => {
    const { getScanIds } = await renderFailedScan();
    const [expectedScanId] = getScanIds();
    await pressButton('Try again');
    expect(getScanIds()).toEqual([expectedScanId, expectedScanId]);
  });

  it('reuses the scanId when an unanswered code is shown again after another guest', async () => {
    const { showCode, getScanIds } = await renderFailedScan();
    await showCode(SECOND_CODE);
    await advanceTime(CODE_COOLDOWN_MS + 1);
    await showCode(FIRST_CODE);
    expect(getScanIds()[2]).toBe(getScanIds()[0]);
  });

  async function renderTimedOutScan() {
    const scanner = await renderScanner();
    let resolveResponse;
    scanner.functions.setHandler(
      scanPassContract,
      () => new Promise((resolve) => (resolveResponse = resolve)),
    );
    await scanner.showCode(FIRST_CODE);
    await advanceTime(SCAN_TIMEOUT_MS);
    const resolveFirstResponse = resolveResponse;
    return {
      ...scanner,
      respondLate: () => act(async () => resolveFirstResponse({ status: 'valid' })),
    };
  }

  it('shows Not checked at the timeout', async () => {
    await renderTimedOutScan();
    expect(screen.getByText('Not checked')).toBeOnTheScreen();
  });

  it('shows a late response when no other code was read', async () => {
    const { respondLate } = await renderTimedOutScan();
    await respondLate();
    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });

  it('never shows a late Valid for the next guest', async () => {
    const { respondLate, showCode } = await renderTimedOutScan();
    await showCode(SECOND_CODE);
    await respondLate();
    expect(screen.queryByText('Valid')).toBeNull();
  });

  it('checks nothing offline', async () => {
    const { setOnline, showCode, getScanIds } = await renderScanner();
    await act(async () => setOnline(false));
    await showCode(FIRST_CODE);
    expect(screen.getByText('Not checked')).toBeOnTheScreen();
    expect(getScanIds()).toEqual([]);
  });
});

describe('check-in count', () => {
  it('updates after a valid scan', async () => {
    const { functions, showCode } = await renderScanner();
    functions.setHandler(getCheckInCountContract, () => ({ checkedInCount: 47 }));
    await showCode(FIRST_CODE);
    expect(screen.getByText('47 of 108 checked in')).toBeOnTheScreen();
  });

  it('picks up the scans of other hosts', async () => {
    const { functions } = await renderScanner();
    functions.setHandler(getCheckInCountContract, () => ({ checkedInCount: 60 }));
    await advanceTime(CHECK_IN_POLL_INTERVAL_MS);
    expect(screen.getByText('60 of 108 checked in')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('turns the torch on', async () => {
    const { getPreviewProps } = await renderScanner();
    await pressButton('Turn torch on');
    expect(getPreviewProps().isTorchOn).toBe(true);
  });

  it('asks for permission on first use', async () => {
    const { camera } = await renderScanner({ permission: 'undetermined' });
    expect(camera.Preview).toHaveBeenCalled();
  });

  it('opens Settings when permission is blocked', async () => {
    const { system } = await renderScanner({ permission: 'blocked' });
    await pressButton('Open Settings');
    expect(system.openSettings).toHaveBeenCalled();
  });

  it('starts when the member returns from Settings with permission', async () => {
    const { camera } = await renderScanner({ permission: 'blocked' });
    await act(async () => useDeviceStore.setState({ isAppActive: false }));
    camera.permission = 'granted';
    await act(async () => useDeviceStore.setState({ isAppActive: true }));
    expect(camera.Preview).toHaveBeenCalled();
  });

  it('says so when the camera fails to start', async () => {
    const { getPreviewProps } = await renderScanner();
    await act(async () => getPreviewProps().onError());
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  it('stays off for a member who is not a host', async () => {
    const { camera } = await renderScanner({ coHostIds: [] });
    expect(screen.getByText('Hosts only')).toBeOnTheScreen();
    expect(camera.Preview).not.toHaveBeenCalled();
  });
});
