import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { CameraViewProps } from '../../../src/device/views';
import { renderJpeg } from './imageEditor';

export function WebcamView({
  ref,
  position,
  isActive,
  onReady,
  onFailure,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (!isActive) return undefined;
    const opening = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: position === 'front' ? 'user' : 'environment', width: 1920 },
      })
      .then(
        (stream) => {
          if (videoRef.current) videoRef.current.srcObject = stream;
          return stream;
        },
        () => onFailure('no_camera'),
      );
    return () =>
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [position, isActive, onFailure]);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      const video = videoRef.current as HTMLVideoElement;
      return renderJpeg({ width: video.videoWidth, height: video.videoHeight }, 0.95, (context) =>
        context.drawImage(video, 0, 0),
      );
    },
    focusAt: async () => undefined,
  }));

  return (
    <video
      ref={videoRef}
      className="camera-feed"
      autoPlay
      muted
      playsInline
      onPlaying={({ currentTarget }) =>
        onReady({
          hasTorch: false,
          aspectRatio: currentTarget.videoWidth / currentTarget.videoHeight,
        })
      }
    />
  );
}
