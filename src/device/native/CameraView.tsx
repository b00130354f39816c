import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../views';
import { convertPathToUri } from './fileUri';
import { rethrowStorageError } from './storageErrors';
import { useFaceOutput } from './useFaceOutput';

/** 4:3 is also the aspect ratio of Android's preview stream. */
const PHOTO_RESOLUTION = CommonResolutions.UHD_4_3;

function ignoreCancellation(): void {
  // A focus or torch request rejects when a newer one replaces it or the session stops.
}

export function CameraView(props: CameraViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const reportFailure = useEffectEvent(props.onFailure);

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice(props.position).then(
      (defaultDevice) => (defaultDevice ? setDevice(defaultDevice) : reportFailure('no_camera')),
      () => reportFailure('camera_error'),
    );
  }, [props.position]);

  return device ? <CameraSession key={device.id} device={device} {...props} /> : null;
}

function CameraSession({
  ref,
  device,
  position,
  isActive,
  isTorchOn,
  onReady,
  onFailure,
  onFaceCountChange,
}: CameraViewProps & { device: CameraDevice }): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: PHOTO_RESOLUTION,
  });
  const faceOutput = useFaceOutput(position, onFaceCountChange);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput
        .capturePhotoToFile({ flashMode: 'off' }, {})
        .catch(rethrowStorageError);
      return convertPathToUri(filePath);
    },
    async focusAt(point) {
      if (!device.supportsFocusMetering) return;
      await cameraRef.current?.focusTo(point).catch(ignoreCancellation);
    },
  }));

  // The `torchMode` prop is applied before the session runs, and its rejection goes to `onError`.
  useEffect(() => {
    if (!isRunning || !device.hasTorch) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreCancellation);
  }, [device, isRunning, isTorchOn]);

  function handleStarted(): void {
    setIsRunning(true);
    const { width, height } = photoOutput.currentResolution ?? PHOTO_RESOLUTION;
    // The resolution is in sensor orientation, and the app is locked to portrait.
    const aspectRatio = Math.min(width, height) / Math.max(width, height);
    onReady({ hasTorch: device.hasTorch, aspectRatio });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={faceOutput ? [photoOutput, faceOutput] : [photoOutput]}
      constraints={[{ resolutionBias: photoOutput }]}
      // A phone held flat over a document has no usable device orientation.
      orientationSource="interface"
      mirrorMode="off"
      resizeMode="contain"
      // A TextureView, because Android's default SurfaceView ignores the stack's transitions.
      implementationMode="compatible"
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={() => onFailure('camera_error')}
    />
  );
}
