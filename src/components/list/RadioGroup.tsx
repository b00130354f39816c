import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from './ChoiceRow';
import { ListGroup } from './ListGroup';
import { Section } from './Section';

interface RadioGroupProps<T> {
  title: string;
  options: { value: T; label: string }[];
  selectedValue: T | undefined;
  onSelect(value: T): void;
}

export function RadioGroup<T extends string>({
  title,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<T>): ReactElement {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {options.map(({ value, label }) => (
            <ChoiceRow
              key={value}
              role="radio"
              title={label}
              isChecked={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          ))}
        </ListGroup>
      </View>
    </Section>
  );
}
