import { isRequirementMet, type Requirement } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_ICONS } from '../../components/documents/documentIcons';
import { WalletBadge } from '../../components/documents/WalletBadge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WalletDocument } from '../../uploads/walletTypes';
import { useDocumentActions } from './useDocumentActions';

/** A mandatory type: its document's badge when it counts, and otherwise the action that fixes it. */
export function RequirementRow({
  requirement,
}: {
  requirement: Requirement<WalletDocument>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { resolveRequirement } = useDocumentActions();
  const { type, status, document } = requirement;
  const commonProps = {
    title: t(`types.${type}`),
    leading: <IconTile icon={DOCUMENT_ICONS[type]} />,
  };

  if (document !== null && isRequirementMet(requirement)) {
    return (
      <ListRow
        {...commonProps}
        status={<WalletBadge document={document} />}
        trailing={null}
        onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      />
    );
  }
  const action = status === 'rejected' ? 'retake' : 'renew';
  return (
    <ListRow
      {...commonProps}
      subtitle={t(`requirementStatus.${status}`)}
      status={
        <Text variant="action" color="accent">
          {t(`actions.${document === null ? 'add' : action}`)}
        </Text>
      }
      onPress={() => resolveRequirement(requirement)}
    />
  );
}
