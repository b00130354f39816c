import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkScreen } from '../../components/layout/ScreenFrame';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useRequestCompanyLinkMutation } from '../../store/driverApi';
import { CameraControls } from '../capture/CameraControls';
import { SelfieGuide } from '../capture/CameraGuides';
import { CameraProblemView } from '../capture/CameraProblemView';
import { CameraViewport } from '../capture/CameraViewport';
import { useCamera } from '../capture/useCamera';

/** A reviewer checks the selfie, so a face that the detector misses blocks the shutter only briefly. */
const FACE_DETECTION_TIMEOUT_MS = 5000;

export function SelfieScreen({ navigation, route }: ScreenProps<'Selfie'>): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const { showSuccess, showError } = useFeedback();
  const camera = useCamera();
  const { leaveScreen } = useDiscardGuard(camera.photo !== null);
  const [requestLink, { isLoading }] = useRequestCompanyLinkMutation();
  const [faceCount, setFaceCount] = useState(0);
  const isCameraReady = camera.capabilities !== null;
  const hasTimedOut = useHasElapsed(isCameraReady, FACE_DETECTION_TIMEOUT_MS);
  // The portrait on the ID counts as a second face.
  const hasFace = faceCount > 0;

  async function submitSelfie(): Promise<void> {
    const selfie = camera.photo;
    if (selfie === null) return;
    await requestLink({ inviteCode: route.params.inviteCode, selfie }).unwrap();
    showSuccess(t('company.requestSent'));
    leaveScreen(navigation.popToTop);
    await fileStorage.deleteFile(selfie.fileName);
  }

  function getHint(): string {
    if (camera.photo !== null) return t('selfie.hints.review');
    if (hasFace) return t('selfie.hints.faceFound');
    return t(hasTimedOut ? 'selfie.hints.timedOut' : 'selfie.hints.searching');
  }

  return (
    <DarkScreen title={t('selfie.title')}>
      {camera.problem === null ? (
        <>
          <CameraViewport
            camera={camera}
            position="front"
            isTorchOn={false}
            onFaceCountChange={setFaceCount}
            renderGuide={(frame) => <SelfieGuide frame={frame} hasFace={hasFace} />}
          />
          <CameraControls
            camera={camera}
            hint={getHint()}
            isShutterBlocked={!hasFace && !hasTimedOut}
            confirmLabel={t('selfie.submit')}
            isConfirming={isLoading}
            onConfirm={() => submitSelfie().catch(showError)}
          />
        </>
      ) : (
        <CameraProblemView problem={camera.problem} onRetry={camera.restartCamera} />
      )}
    </DarkScreen>
  );
}
