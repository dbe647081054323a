import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import ValuePill from '../../../components/ValuePill';

const styles = StyleSheet.create({
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  // An overlay, so that a blur does not move the control that is being pressed.
  draft: { position: 'absolute', minWidth: '100%', right: 0 },
});

type Props = {
  accessibilityLabel: string;
  inputText: string;
  valueText: string;
  isValid: (text: string) => boolean;
  onChangeText: (text: string) => void;
};

/** A picker's pill under an invisible input that accepts the value as text. */
export default function TypedPicker({
  accessibilityLabel,
  inputText,
  valueText,
  isValid,
  onChangeText,
}: Props) {
  const [draft, setDraft] = useState<string | null>(null);

  const handleChangeText = (text: string) => {
    if (isValid(text)) {
      setDraft(null);
      onChangeText(text);
    } else {
      setDraft(text);
    }
  };

  return (
    <View>
      <ValuePill text={valueText} />
      {draft !== null && (
        <View style={styles.draft}>
          <ValuePill text={draft} />
        </View>
      )}
      <TextInput
        aria-label={accessibilityLabel}
        value={draft ?? inputText}
        selectTextOnFocus
        style={styles.input}
        onFocus={() => setDraft(inputText)}
        onBlur={() => setDraft(null)}
        onChangeText={handleChangeText}
      />
    </View>
  );
}
