import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';

import { useIsFontLarge } from './font-scale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** What TalkBack reads. It is also the placeholder, except under a large font, where it would not fit. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} />
      <TextInput
        aria-label={label}
        placeholder={isFontLarge ? t('common.tabs.search') : label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && <IconButton icon="x" label={t('common.clear')} onPress={() => props.onChangeText('')} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceContainer,
  },
  input: { flex: 1, minWidth: 0, minHeight: MINIMUM_TARGET_SIZE, color: colors.onSurface, fontSize: 16 },
}));
