import { App } from '@quadhop/frontend/app';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from './services/dev-services';
import { IS_BROWSER } from './services/environment';

const services = createDevServices();

function startApp(): void {
  registerRootComponent(() => createElement(App, { services }));
}

// End-to-end tests skip the e-mailed code by passing an emulator token in the URL.
const customToken = IS_BROWSER && new URLSearchParams(window.location.search).get('customToken');
if (customToken) void services.auth.signInWithToken(customToken).then(startApp);
else startApp();
