import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../hooks/useServices';
import { CARD_ASPECT_RATIO } from '../../uploads/intake/imageGeometry';
import type { Page } from '../../uploads/walletTypes';
import { FillImage } from '../FillImage';
import { CenteredFill } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PageImageProps {
  page: (Page & { isStored?: boolean }) | undefined;
  resizeMode?: 'cover' | 'contain';
  isZoomable?: boolean;
}

/** Fills its parent with a page that is stored on the phone. */
export function PageImage({
  page,
  resizeMode = 'cover',
  isZoomable = false,
}: PageImageProps): ReactElement {
  const { fileStorage } = useServices();
  if (page === undefined || page.isStored === false) {
    return (
      <CenteredFill>
        <Icon name="cloud-download-outline" color="muted" />
      </CenteredFill>
    );
  }
  if (page.mime === 'application/pdf') {
    return (
      <CenteredFill>
        {resizeMode === 'contain' && (
          <Icon name="document-text-outline" size={56} color="primary" />
        )}
        <Text variant="badge" color="primary">
          PDF
        </Text>
      </CenteredFill>
    );
  }
  return (
    <FillImage
      uri={fileStorage.getUri(page.fileName)}
      resizeMode={resizeMode}
      isZoomable={isZoomable}
    />
  );
}

export const PageFrame = styled.View<{ $width: number }>`
  overflow: hidden;
  width: ${({ $width }) => $width}px;
  height: ${({ $width }) => Math.round($width / CARD_ASPECT_RATIO)}px;
  border-radius: ${({ $width }) => Math.round(4 + $width / 26)}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.accentTint};
`;
