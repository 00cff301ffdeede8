import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { RADII } from '@/constants/layout';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { createThemedStyles } from '@/hooks/use-theme';
import { INITIAL_CALCULATOR, pressKey, type CalculatorKey } from '@/rules/calculator';

/** Six columns keep the keypad low, so that the question stays readable above it. */
const KEY_ROWS: CalculatorKey[][] = [
  ['MC', '7', '8', '9', '÷', 'AC'],
  ['MR', '4', '5', '6', '×', 'C'],
  ['M−', '1', '2', '3', '−', '√'],
  ['M+', '0', '.', '±', '+', '='],
];
const KEY_NAMES: Partial<Record<CalculatorKey, string>> = QUIZ_TEXT.calculator.keyNames;

/** Stays mounted while closed, which keeps its display. Another problem clears everything but the memory. */
export function Calculator({ isOpen, problemId }: { isOpen: boolean; problemId: string }) {
  const styles = useStyles();
  const [saved, setSaved] = useState({ problemId, state: INITIAL_CALCULATOR });
  const state = saved.problemId === problemId ? saved.state : pressKey(saved.state, 'AC');
  const { display, memory, pending } = state;
  const dispatchKey = (key: CalculatorKey) => setSaved({ problemId, state: pressKey(state, key) });
  useAnnouncement(isOpen ? display : undefined);
  if (!isOpen) return null;
  return (
    <Column gap={4}>
      <Row style={styles.display}>
        <AppText
          variant="label"
          color="inkMuted"
          style={styles.indicators}
        >{`${memory === 0 ? '' : 'M '}${pending?.operator ?? ''}`}</AppText>
        <AppText testID="calculator-display" aria-live="polite" variant="heading">
          {display}
        </AppText>
        <IconButton
          icon="backspace-outline"
          label={QUIZ_TEXT.calculator.backspace}
          repeatable
          onPress={() => dispatchKey('backspace')}
        />
      </Row>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap={4}>
          {keys.map((key) => {
            const isEntryKey = /[\d.±]/.test(key);
            return (
              <Touchable
                key={key}
                repeatable
                aria-label={KEY_NAMES[key]}
                style={[styles.key, isEntryKey && styles.entryKey]}
                onPress={() => dispatchKey(key)}
              >
                <AppText color={isEntryKey ? 'ink' : 'accent'} bold centered>
                  {key}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  display: { paddingLeft: 8, marginTop: -6 },
  indicators: { flexGrow: 1 },
  key: { flex: 1, borderRadius: RADII.cell, backgroundColor: colors.accentTint },
  entryKey: { backgroundColor: colors.inset },
}));
