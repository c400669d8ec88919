import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getPermissionStatus } from '../device/permission-status';
import type { QrCameraProps, QrCameraService } from './pass-services';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function CameraPreview({ isTorchOn, onCode, onError }: QrCameraProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const qrCameraService: QrCameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(getPermissionStatus),
  Preview: CameraPreview,
};
