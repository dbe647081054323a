import type { IconName } from './Icon';

export type Action = { label: string; icon?: IconName; onPress: () => void };

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
};

export type OptionValue = string | number | null;
