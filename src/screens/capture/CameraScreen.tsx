import { isCardType } from '@vigenta/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { getPageSide } from '../../components/documents/getPageLabel';
import { IconButton } from '../../components/IconButton';
import { DarkScreen } from '../../components/layout/ScreenFrame';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraft, useRejectionReason } from '../../hooks/useDraft';
import { useDriverData } from '../../hooks/useDriverData';
import { useFeedback } from '../../hooks/useFeedback';
import { DOUBLE_TAP_TIMEOUT_MS, useHasElapsed } from '../../hooks/useHasElapsed';
import { useLayout } from '../../hooks/useLayout';
import { usePageReadings } from '../../hooks/usePageReadings';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/theme';
import { getGuideAspectRatio } from '../../uploads/intake/imageGeometry';
import { CameraControls } from './CameraControls';
import { DocumentGuide } from './CameraGuides';
import { CameraProblemView } from './CameraProblemView';
import { CameraViewport } from './CameraViewport';
import { SideIndicator } from './SideIndicator';
import { useCamera } from './useCamera';
import { usePickPages, type PickerSource } from './usePickPages';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactElement {
  const { draftId, isFirstStep } = route.params;
  const { t } = useTranslation();
  const { draftStore } = useDriverData();
  const { showError } = useFeedback();
  const { isLargeText } = useLayout();
  const draft = useDraft(draftId);
  const rejectionReason = useRejectionReason(draft);
  const { type } = draft.values;
  const camera = useCamera(getGuideAspectRatio(type));
  const pickPages = usePickPages();
  // The front is read while the driver photographs the back. The form shows the result.
  usePageReadings(draft);
  const [pageIndex, setPageIndex] = useState(route.params.pageIndex);
  const [isTwoSided] = useState(isCardType(type) && draft.pages.length === 0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canSkipBack = useHasElapsed(isTwoSided && pageIndex === 1, DOUBLE_TAP_TIMEOUT_MS);
  const { leaveScreen } = useDiscardGuard(
    camera.photo !== null || (isFirstStep && draft.isModified),
    () => {
      if (isFirstStep) draftStore.deleteDraft(draftId).catch(showError);
    },
  );

  function finishCapture(): void {
    leaveScreen(() => {
      if (isFirstStep) navigation.replace('DocumentForm', { draftId });
      else navigation.goBack();
    });
  }

  function acceptPhoto(): void {
    if (camera.photo === null) return;
    draftStore.setPage(draftId, pageIndex, camera.photo).catch(showError);
    if (isTwoSided && pageIndex === 0) {
      camera.clearPhoto();
      setPageIndex(1);
    } else {
      finishCapture();
    }
  }

  async function pickFromSource(source: PickerSource): Promise<void> {
    if (await pickPages(source, draft, pageIndex)) finishCapture();
  }

  if (camera.problem !== null) {
    return (
      <DarkScreen title={t(`types.${type}`)}>
        <CameraProblemView problem={camera.problem} onRetry={camera.restartCamera}>
          <Button
            variant="secondaryOnDark"
            icon="images-outline"
            label={t('capture.sources.library')}
            onPress={() => pickFromSource('library')}
          />
          <Button
            variant="secondaryOnDark"
            icon="document-attach-outline"
            label={t('capture.sources.file')}
            onPress={() => pickFromSource('file')}
          />
          {canSkipBack && (
            <Button
              variant="secondaryOnDark"
              label={t('camera.skipBack')}
              onPress={finishCapture}
            />
          )}
        </CameraProblemView>
      </DarkScreen>
    );
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      color={isTorchOn ? 'gaugeAmber' : 'onDark'}
      label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <DarkScreen
      title={t(`types.${type}`)}
      headerAction={camera.capabilities?.hasTorch && torchButton}
    >
      {isTwoSided && !isLargeText && <SideIndicator activeIndex={pageIndex} />}
      {rejectionReason !== null && (
        <RejectionReason variant="label" color="gaugeRed" align="center" numberOfLines={3}>
          {t('camera.rejected', { reason: rejectionReason })}
        </RejectionReason>
      )}
      <CameraViewport
        camera={camera}
        position="back"
        isTorchOn={isTorchOn}
        renderGuide={(frame) => (
          <DocumentGuide frame={frame} aspectRatio={getGuideAspectRatio(type)} />
        )}
      />
      <CameraControls
        camera={camera}
        hint={t(`camera.hints.${camera.photo ? 'review' : getPageSide(type, pageIndex)}`)}
        leftAction={
          <IconButton
            icon="images-outline"
            color="onDark"
            fill="onDarkFill"
            label={t('capture.sources.library')}
            onPress={() => pickFromSource('library')}
          />
        }
        rightAction={
          canSkipBack && (
            <TextButton label={t('camera.skipBack')} color="onDark" onPress={finishCapture} />
          )
        }
        confirmLabel={t('camera.use')}
        onConfirm={acceptPhoto}
      />
    </DarkScreen>
  );
}

const RejectionReason = styled(Text)`
  margin-bottom: 10px;
  padding: 0 ${GUTTER}px;
`;
