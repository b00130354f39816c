import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { PageFrame, PageImage } from '../../components/documents/PageImage';
import { Section } from '../../components/list/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentDocuments } from '../../hooks/useWalletState';
import { GUTTER } from '../../theme/theme';

export function FrontPageList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const documents = useCurrentDocuments();
  const itemWidth = useLayout().isLargeText ? 200 : 140;
  return (
    <Section title={t('home.atHand')}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ gap: 12, paddingHorizontal: GUTTER }}
        data={documents}
        keyExtractor={(document) => document.id}
        initialNumToRender={3}
        windowSize={5}
        renderItem={({ item }) => (
          <Touchable
            style={{ width: itemWidth, gap: 6 }}
            onPress={() => navigation.navigate('DocumentDetail', { documentId: item.id })}
          >
            <PageFrame $width={itemWidth}>
              <PageImage page={item.pages[0]} />
            </PageFrame>
            <Text variant="label" numberOfLines={2}>
              {item.type === 'other' ? item.number : t(`typesShort.${item.type}`)}
            </Text>
          </Touchable>
        )}
      />
    </Section>
  );
}
