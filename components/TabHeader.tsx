import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LARGE_FONT_SCALE, size, spacing } from '../styles/metrics';
import IconButton from './IconButton';
import SearchField from './SearchField';
import Text from './Text';
import { useBackButton } from './useBackButton';
import type { SearchFieldProps } from './SearchField';
import type { Action } from './types';

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    gap: spacing.xs,
  },
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flex: 1 },
});

type Props = {
  title?: string;
  actions?: readonly Required<Action>[];
  search?: SearchFieldProps;
};

export default function TabHeader({ title, actions = [], search }: Props) {
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const handleSearchToggle = () => {
    search?.onChangeText('');
    setIsSearchOpen(!isSearchOpen);
  };

  useBackButton(!!search && isSearchOpen, handleSearchToggle);

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          isFitted
          style={styles.title}
        >
          {title}
        </Text>
        {search && (
          <IconButton
            icon={isSearchOpen ? 'x' : 'search'}
            accessibilityLabel={isSearchOpen ? 'Close search' : 'Search'}
            onPress={handleSearchToggle}
          />
        )}
        {actions.map(({ label, icon, onPress }) => (
          <IconButton
            key={label}
            icon={icon}
            accessibilityLabel={label}
            onPress={onPress}
          />
        ))}
      </View>
      {search && isSearchOpen && <SearchField {...search} autoFocus />}
    </View>
  );
}
