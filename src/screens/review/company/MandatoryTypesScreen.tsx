import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  MANDATORY_TYPE_OPTIONS,
  mandatoryTypesRequestSchema,
  type MandatoryType,
} from '@vigenta/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { DOCUMENT_ICONS } from '../../../components/documents/documentIcons';
import { FieldMessage } from '../../../components/form/FieldMessage';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { toggleItem } from '../../../components/form/toggleItem';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ChoiceRow } from '../../../components/list/ChoiceRow';
import { ListGroup } from '../../../components/list/ListGroup';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  useGetCompanyQuery,
  useGetFleetOverviewQuery,
  useSaveMandatoryTypesMutation,
} from '../../../store/reviewApi';

export function MandatoryTypesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetCompanyQuery();
  if (query.data) return <MandatoryTypesForm savedTypes={query.data.mandatoryTypes} />;
  return (
    <Screen title={t('mandatory.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function MandatoryTypesForm({ savedTypes }: { savedTypes: MandatoryType[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useFeedback();
  const { data: overview } = useGetFleetOverviewQuery();
  const [saveMandatoryTypes] = useSaveMandatoryTypesMutation();
  const form = useForm({
    resolver: valibotResolver(mandatoryTypesRequestSchema),
    defaultValues: { mandatoryTypes: savedTypes },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'mandatoryTypes' });
  const addedTypes = field.value.filter((type) => !savedTypes.includes(type));
  const { leaveScreen } = useDiscardGuard(
    addedTypes.length > 0 || field.value.length !== savedTypes.length,
  );
  const driverCount = overview?.driverCounts.all ?? 0;
  const countHolders = (type: MandatoryType): number => overview?.holderCounts[type] ?? 0;

  const submission = useFormSubmit(form, async ({ mandatoryTypes }) => {
    await saveMandatoryTypes(mandatoryTypes).unwrap();
    showSuccess(t('mandatory.saved'));
    leaveScreen(navigation.goBack);
  });

  return (
    <Screen
      title={t('mandatory.title')}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <Text color="muted">{t('mandatory.message')}</Text>
      <FieldMessage error={fieldState.error} />
      <ListGroup>
        {MANDATORY_TYPE_OPTIONS.map((type) => (
          <ChoiceRow
            key={type}
            role="checkbox"
            title={t(`types.${type}`)}
            subtitle={
              driverCount > 0 &&
              t('mandatory.holders', { count: countHolders(type), total: driverCount })
            }
            leading={<IconTile icon={DOCUMENT_ICONS[type]} />}
            isChecked={field.value.includes(type)}
            onPress={() => field.onChange(toggleItem(field.value, type))}
          />
        ))}
      </ListGroup>
      {addedTypes
        .filter((type) => countHolders(type) < driverCount)
        .map((type) => (
          <Banner
            key={type}
            tone="warning"
            icon="information-circle"
            message={t('mandatory.impact', {
              type: t(`typesInline.${type}`),
              count: driverCount - countHolders(type),
            })}
          />
        ))}
    </Screen>
  );
}
