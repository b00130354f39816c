import { computeGauge, listCurrentDocuments, type DriverDetail } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DOCUMENT_ICONS } from '../../../components/documents/documentIcons';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/list/ListRow';
import { Section } from '../../../components/list/Section';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFeedback } from '../../../hooks/useFeedback';
import { useToday } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetCompanyQuery, useRemoveDriverMutation } from '../../../store/reviewApi';
import { DecisionFooter } from '../decisions/DecisionFooter';
import { useDriverDecision } from '../decisions/useReviewDecision';
import { DriverLoader } from '../DriverLoader';
import { DriverDocumentCard } from './DriverDocumentCard';
import { IdentityCard } from './IdentityCard';

interface DriverProps {
  driverId: string;
  driver: DriverDetail;
}

export function DriverReviewScreen({ route }: ScreenProps<'DriverReview'>): ReactElement {
  const { t } = useTranslation();
  const { driverId } = route.params;
  return (
    <DriverLoader driverId={driverId} fallbackTitle={t('review.driverTitle')}>
      {(driver) => <DriverReview driverId={driverId} driver={driver} />}
    </DriverLoader>
  );
}

function DriverReview({ driverId, driver }: DriverProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmAction, showActionSheet } = useDialogs();
  const { showSuccess, showError } = useFeedback();
  const [removeDriver] = useRemoveDriverMutation();
  const { profile, link } = driver;
  const actions = useDriverDecision(driverId, link.revision, closeScreen);

  function closeScreen(): void {
    // The reviewer may have opened another screen during a slow request.
    if (navigation.isFocused()) navigation.popToTop();
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('review.removeTitle', { name: profile.fullName }),
      message: t('review.removeMessage'),
      confirmLabel: t('review.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDriver(driverId).unwrap();
    showSuccess(t('review.removed'));
    closeScreen();
  }

  function showMenu(): void {
    void showActionSheet(profile.fullName, [
      {
        label: t('review.revoke'),
        icon: 'close-circle-outline',
        isDestructive: true,
        isHidden: link.status === 'pending',
        onPress: actions.rejectSubject,
      },
      {
        label: t('review.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => confirmRemoval().catch(showError),
      },
    ]);
  }

  return (
    <Screen
      title={profile.fullName}
      headerAction={
        <IconButton icon="ellipsis-horizontal" label={t('common.moreOptions')} onPress={showMenu} />
      }
      footer={
        link.status === 'pending' && (
          <DecisionFooter
            actions={actions}
            approveLabel={t('review.approveDriver')}
            status={link.status}
            requiredImage={{ fileId: link.selfieFileId, variant: 'original' }}
          />
        )
      }
    >
      <IdentityCard driver={driver} />
      <Card>
        <ListRow
          title={t('review.details')}
          leading={<Icon name="person-outline" />}
          onPress={() => navigation.navigate('DriverDetails', { driverId })}
        />
      </Card>
      <DriverDocuments driverId={driverId} driver={driver} />
    </Screen>
  );
}

function DriverDocuments({ driverId, driver }: DriverProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const companyQuery = useGetCompanyQuery();
  if (!companyQuery.data) return <QueryFallback query={companyQuery} />;

  const documents = listCurrentDocuments(driver.documents);
  const gauge = computeGauge(documents, companyQuery.data.mandatoryTypes, today);
  const unreviewedCount = documents.filter(
    ({ reviewStatus }) => reviewStatus === 'unreviewed',
  ).length;
  const summary = t('review.documentsSummary', { part: gauge.validCount, total: gauge.totalCount });
  return (
    <Section
      title={
        unreviewedCount > 0
          ? `${summary} · ${t('drivers.toReview', { total: unreviewedCount })}`
          : summary
      }
    >
      {documents.map((document) => (
        <DriverDocumentCard
          key={document.id}
          document={document}
          onOpen={() => navigation.push('DocumentReview', { driverId, documentId: document.id })}
        />
      ))}
      {gauge.requirements
        .filter(({ status }) => status === 'missing')
        .map(({ type }) => (
          <Card key={type}>
            <ListRow
              title={t(`types.${type}`)}
              subtitle={t('requirementStatus.missing')}
              leading={<IconTile icon={DOCUMENT_ICONS[type]} tone="danger" />}
            />
          </Card>
        ))}
    </Section>
  );
}
