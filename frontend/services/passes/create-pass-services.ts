import { calendarService } from './calendar-service';
import { displayService } from './display-service';
import type { PassServices } from './pass-services';
import { createPushService } from './push-service';
import { qrCameraService } from './qr-camera-service';

export function createPassServices(): PassServices {
  return {
    push: createPushService(),
    camera: qrCameraService,
    display: displayService,
    calendar: calendarService,
  };
}
