import { useCallback, useEffect, useState, type ReactElement } from 'react';
import type { CameraViewProps } from '../../../src/device/views';
import { getSimulatorState } from '../simulator';
import { SampleCameraView } from './SampleCameraView';
import { WebcamView } from './WebcamView';

export function CameraView(props: CameraViewProps): ReactElement | null {
  const { onFailure } = props;
  const [feed, setFeed] = useState(getSimulatorState().cameraFeed);
  const showSampleLicence = useCallback(() => setFeed('licence'), []);
  const isFailure = feed === 'no_camera' || feed === 'camera_error';

  useEffect(() => {
    if (isFailure) onFailure(feed);
  }, [isFailure, feed, onFailure]);

  if (isFailure) return null;
  return feed === 'webcam' ? (
    <WebcamView {...props} onFailure={showSampleLicence} />
  ) : (
    <SampleCameraView {...props} cardType={feed} />
  );
}
