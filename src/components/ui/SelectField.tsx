import { Picker } from '@react-native-picker/picker';
import { useId, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { ValueRow } from './ActionRow';
import { useRevealField } from './FormScrollView';
import { joinLabels } from './joinLabels';
import { Touchable } from './Touchable';
import { useColors } from '../../theme';

export type SelectOption<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  value: Value;
  options: SelectOption<Value>[];
  onChange: (value: Value) => void;
};

/** The id of the field whose iOS wheel is open. Opening one wheel closes any other. */
const expandedFieldStore = createStore<string | null>(() => null);

/** A row that opens the platform's picker: a wheel below it on iOS, a dialog on Android. */
export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: Props<Value>): ReactNode {
  const colors = useColors();
  const revealField = useRevealField();
  const fieldId = useId();
  const isExpanded = useStore(expandedFieldStore, (expandedId) => expandedId === fieldId);
  const valueLabel = options.find((option) => option.value === value)?.label;
  const row = <ValueRow label={label} value={valueLabel} trailingIcon="unfold-more-horizontal" />;
  const pickerProps = {
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map((option) => (
      <Picker.Item
        key={option.value}
        color={colors.text}
        label={option.label}
        value={option.value}
      />
    )),
  };

  function toggleWheel(): void {
    Keyboard.dismiss();
    expandedFieldStore.setState(isExpanded ? null : fieldId);
  }

  if (Platform.OS === 'ios') {
    return (
      <>
        <Touchable
          aria-label={joinLabels(label, valueLabel)}
          aria-expanded={isExpanded}
          onPress={toggleWheel}
        >
          {row}
        </Touchable>
        {isExpanded && (
          <View ref={revealField} collapsable={false}>
            <Picker accessibilityLabel={label} {...pickerProps} />
          </View>
        )}
      </>
    );
  }
  return (
    <View>
      <View aria-hidden>{row}</View>
      <Picker
        accessibilityLabel={joinLabels(label, valueLabel)}
        prompt={label}
        style={styles.touchLayer}
        {...pickerProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The native picker covers the row and takes its touches. TalkBack skips a view with opacity 0.
  touchLayer: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
});
