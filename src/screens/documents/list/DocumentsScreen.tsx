import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { FilterChips } from '../../../components/FilterChips';
import { Column } from '../../../components/Flex';
import { Icon } from '../../../components/Icon';
import { PageTitle } from '../../../components/layout/PageTitle';
import { ROOT_CONTENT_STYLE } from '../../../components/layout/Screen';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { Section } from '../../../components/list/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useRefreshWallet } from '../../../hooks/useRefreshWallet';
import { GUTTER } from '../../../theme/theme';
import { WalletFallback } from '../WalletFallback';
import { DocumentCard } from './DocumentCard';
import { useDocumentFilter } from './useDocumentFilter';

/** Lets the last row scroll clear of the Add button. */
const LIST_BOTTOM_PADDING = 104;

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshControl = useRefreshControl(useRefreshWallet());
  const { filter, setFilter, options, documents } = useDocumentFilter();
  const labeledOptions = options.map((option) => ({
    ...option,
    label: option.value === 'all' ? t('common.all') : t(`badges.${option.value}`),
  }));

  return (
    <ScreenFrame>
      <FlatList
        data={documents}
        keyExtractor={(document) => document.id}
        refreshControl={refreshControl}
        windowSize={7}
        contentContainerStyle={[
          ROOT_CONTENT_STYLE,
          { gap: 10, paddingBottom: LIST_BOTTOM_PADDING },
        ]}
        ListHeaderComponent={
          <Column $gap={10}>
            <PageTitle>{t('tabs.Documents')}</PageTitle>
            {documents.length > 0 && (
              <FilterChips options={labeledOptions} selectedValue={filter} onSelect={setFilter} />
            )}
          </Column>
        }
        ListEmptyComponent={<WalletFallback />}
        renderItem={({ item, index }) =>
          item.type === documents[index - 1]?.type ? (
            <DocumentCard document={item} />
          ) : (
            <Section title={t(`types.${item.type}`)}>
              <DocumentCard document={item} />
            </Section>
          )
        }
      />
      <AddButton onPress={() => navigation.navigate('ChooseType')}>
        <Icon name="add" size={24} color="onPrimary" />
        <Text variant="button" color="onPrimary">
          {t('actions.add')}
        </Text>
      </AddButton>
    </ScreenFrame>
  );
}

const AddButton = styled(Touchable)`
  position: absolute;
  right: ${GUTTER}px;
  bottom: 16px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: 56px;
  padding: 0 22px 0 16px;
  border-radius: 28px;
  background-color: ${({ theme }) => theme.colors.primary};
  box-shadow: 0 6px 12px ${({ theme }) => theme.colors.shadow};
  elevation: 6;
`;
