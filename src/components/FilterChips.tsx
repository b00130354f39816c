import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { Row } from './Flex';
import { HorizontalScroll } from './layout/HorizontalScroll';

interface FilterChipsProps<T> {
  options: { value: T; label: string; count?: number }[];
  selectedValue: T;
  onSelect(value: T): void;
}

export function FilterChips<T extends string>({
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<T>): ReactElement {
  const { t } = useTranslation();
  return (
    <HorizontalScroll>
      <Row $gap={8} role="radiogroup" aria-label={t('common.filter')}>
        {options.map(({ value, label, count }) => (
          <Chip
            key={value}
            role="radio"
            label={count === undefined ? label : `${label} ${count}`}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </HorizontalScroll>
  );
}
