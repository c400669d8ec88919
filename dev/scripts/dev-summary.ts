import { toString as renderQrCode } from 'qrcode';

import { getAppUrl, getDevServerUrl, LOOPBACK_HOST, PORTS } from '../addresses';
import { TEST_LOGINS } from '../sample-data/test-logins';

const LABEL_WIDTH = 25;

function printRow(label: string, value: string): void {
  console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`);
}

export async function printDevSummary(publicHost: string): Promise<void> {
  const expoUrl = `exp://${publicHost}:${PORTS.metro}`;
  if (publicHost !== LOOPBACK_HOST) {
    console.log('\nScan this with a phone on the same network:');
    console.log(await renderQrCode(expoUrl, { type: 'terminal', small: true }));
  }

  console.log('\nOpen the app. Its first load builds the bundle, which takes about a minute.');
  printRow('Browser preview', getAppUrl());
  printRow('Expo Go', expoUrl);
  printRow('Inbox', `${getDevServerUrl(publicHost)}/inbox`);
  printRow('Feed faults', `${getDevServerUrl(publicHost)}/faults`);

  console.log(
    '\nSign in with any @stanford.edu address or a test login. The code is in the inbox.',
  );
  for (const { email, description } of Object.values(TEST_LOGINS)) printRow(email, description);

  console.log('\nQuadhop is ready');
}
