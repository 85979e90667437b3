import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Names a pair of foreground and background colours in the theme. */
export type Tone =
  'neutral' | 'primary' | 'success' | 'info' | 'warning' | 'danger' | 'violet' | 'bronze' | 'silver' | 'gold';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface Action {
  label: string;
  onPress(): void;
}

/** The props of a control that selects one of several options. */
export interface ChoiceProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}
