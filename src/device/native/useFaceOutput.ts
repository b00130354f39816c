import { useEffect, useMemo, useRef } from 'react';
import type { CameraOutput } from 'react-native-vision-camera';
import { createFaceDetectorOutput } from 'react-native-vision-camera-face-detector';
import type { CameraViewProps } from '../views';

/** The library's `useFaceDetectorOutput` creates an output on each render, which restarts the camera. */
export function useFaceOutput(
  position: CameraViewProps['position'],
  onFaceCountChange: CameraViewProps['onFaceCountChange'],
): CameraOutput | null {
  const listenerRef = useRef(onFaceCountChange);
  useEffect(() => {
    listenerRef.current = onFaceCountChange;
  });
  const isEnabled = onFaceCountChange !== undefined;

  return useMemo(() => {
    if (!isEnabled) return null;
    let lastFaceCount = 0;

    function reportFaceCount(faceCount: number): void {
      if (faceCount !== lastFaceCount) listenerRef.current?.(faceCount);
      lastFaceCount = faceCount;
    }

    return createFaceDetectorOutput({
      cameraFacing: position,
      onFacesDetected: (faces) => reportFaceCount(faces.length),
      // Detection only coaches the driver, so a failed frame is not a camera failure.
      onError: () => reportFaceCount(0),
    });
  }, [isEnabled, position]);
}
