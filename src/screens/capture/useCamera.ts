import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { Point } from '../../device/images';
import { StorageFullError } from '../../device/storage';
import type {
  CameraCapabilities,
  CameraFailure,
  CameraHandle,
  CameraViewProps,
} from '../../device/views';
import { useFeedback } from '../../hooks/useFeedback';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { Page } from '../../uploads/walletTypes';
import { usePageIntake } from './usePageIntake';

export type CameraProblem = CameraFailure | 'permission_denied';

export interface CameraSession {
  problem: CameraProblem | null;
  /** Null until the preview runs. */
  capabilities: CameraCapabilities | null;
  /** Null until the permission is granted. */
  viewProps: Pick<CameraViewProps, 'ref' | 'isActive' | 'onReady' | 'onFailure'> | null;
  /** The photo that awaits Retake or Use. */
  photo: Page | null;
  isCapturing: boolean;
  capturePhoto(): Promise<void>;
  clearPhoto(): void;
  focusAt(point: Point): void;
  restartCamera(): void;
}

export function useCamera(guideAspectRatio?: number): CameraSession {
  const { haptics } = useServices();
  const { showError } = useFeedback();
  const { status, requestPermission } = usePermission('camera');
  const intake = usePageIntake();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector((state) => state.device.isForeground);
  const cameraRef = useRef<CameraHandle>(null);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [photo, setPhoto] = useState<Page | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  function handleCaptureError(error: unknown): void {
    if (error instanceof StorageFullError) showError(error);
    else setFailure('camera_error');
  }

  async function capturePhoto(): Promise<void> {
    haptics.triggerFeedback('light');
    setIsCapturing(true);
    const uri = await cameraRef.current?.takePhoto().catch(handleCaptureError);
    if (uri) await intake.importCameraPhoto(uri, guideAspectRatio).then(setPhoto, showError);
    setIsCapturing(false);
  }

  return {
    problem: status === 'denied' ? 'permission_denied' : failure,
    capabilities,
    viewProps:
      status === 'granted'
        ? {
            ref: cameraRef,
            isActive: isFocused && isForeground,
            onReady: setCapabilities,
            onFailure: setFailure,
          }
        : null,
    photo,
    isCapturing,
    capturePhoto,
    clearPhoto: () => setPhoto(null),
    // A focus request rejects when the next tap cancels it; autofocus continues in either case.
    focusAt: (point) => cameraRef.current?.focusAt(point).catch(() => undefined),
    restartCamera() {
      setCapabilities(null);
      setFailure(null);
    },
  };
}
