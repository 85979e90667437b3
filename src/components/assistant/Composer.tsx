import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Chip, ChipScroller } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/Screen';
import { MAX_MESSAGE_LENGTH } from '@/constants/assistant';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  suggestions: string[];
  canSend: boolean;
  onSend(message: string): void;
}

export function Composer({ suggestions, canSend, onSend }: ComposerProps): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState('');
  const message = text.trim();

  function sendText(): void {
    onSend(message);
    setText('');
  }

  return (
    <ScreenFooter>
      {canSend && suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onSend(suggestion)} />
          ))}
        </ChipScroller>
      )}
      <Row align="flex-end">
        <View style={styles.field}>
          {/* This hidden copy sets the height, so the field also shrinks at once when sending clears it. */}
          <AppText aria-hidden style={[styles.text, styles.sizingText]}>{`${text} `}</AppText>
          <AppTextInput
            aria-label="Message"
            placeholder="Ask about your chapter"
            multiline
            value={text}
            onChangeText={setText}
            style={[styles.text, StyleSheet.absoluteFill]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="filled"
          label="Send"
          isDisabled={!canSend || !message || message.length > MAX_MESSAGE_LENGTH}
          onPress={sendText}
        />
      </Row>
      <CharacterCounter length={message.length} limit={MAX_MESSAGE_LENGTH} />
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  // iOS ignores paddingVertical at the top of a multiline input.
  text: { paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: 10, lineHeight: TYPOGRAPHY.body.lineHeight },
  sizingText: { opacity: 0 },
}));
