import { LICENCE_CATEGORIES, type LicenceCategory } from '@vigenta/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Column } from '../../../components/Flex';
import { toggleItem } from '../../../components/form/toggleItem';
import { Text } from '../../../components/Text';
import type { DocumentForm } from './useDocumentForm';

const COMMON_CATEGORIES: LicenceCategory[] = ['B', 'C1', 'C', 'CE', 'D', 'DE'];

export function CategoriesField({ form }: { form: DocumentForm }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'categories' });
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCategories = LICENCE_CATEGORIES.filter(
    (category) =>
      isExpanded || COMMON_CATEGORIES.includes(category) || field.value.includes(category),
  );
  return (
    <Column $gap={3}>
      <Text variant="label" color="primary">
        {t('fields.categories')}
      </Text>
      <ChipGroup>
        {visibleCategories.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={category}
            isSelected={field.value.includes(category)}
            onPress={() => field.onChange(toggleItem(field.value, category))}
          />
        ))}
        {!isExpanded && (
          <Chip
            role="button"
            label={t('form.moreCategories')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </Column>
  );
}
