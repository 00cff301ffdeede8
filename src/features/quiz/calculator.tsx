import { useReducer } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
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

/** Stays mounted while closed, which keeps its display and memory. */
export function Calculator({ isOpen }: { isOpen: boolean }) {
  const styles = useStyles();
  const [{ display, memory, pending }, dispatchKey] = useReducer(pressKey, INITIAL_CALCULATOR);
  if (!isOpen) return null;
  return (
    <Column gap={4}>
      <Row spread style={styles.display}>
        <AppText
          variant="label"
          color="inkMuted"
        >{`${memory === 0 ? '' : 'M '}${pending?.operator ?? ''}`}</AppText>
        <AppText testID="calculator-display" aria-live="polite" variant="title">
          {display}
        </AppText>
      </Row>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap={4}>
          {keys.map((key) => {
            const isEntryKey = /[\d.±]/.test(key);
            return (
              <Touchable
                key={key}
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
  display: { paddingHorizontal: 8 },
  key: { flex: 1, borderRadius: RADII.cell, backgroundColor: colors.accentTint },
  entryKey: { backgroundColor: colors.inset },
}));
