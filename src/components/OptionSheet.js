import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { RadioRow } from './RadioRow';

/**
 * A bottom sheet that picks one option and then closes.
 *
 * @param {object} props
 * @param {{value: *, label: string, description?: string, icon?: string, tone?: string}[]} props.options
 */
export function OptionSheet({ visible, title, options, value, onSelect, onDismiss }) {
  function handleSelect(option) {
    onDismiss();
    onSelect(option.value);
  }

  return (
    <BottomSheet visible={visible} title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={option.tone}
            selected={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
