import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { AppText } from './app-text';
import { Row } from './stack';

interface QuantityProps {
  value: number;
  unit: string;
  color?: ColorName;
  testID?: string;
}

/** A headline number with its unit. */
export function Quantity({ value, unit, color, testID }: QuantityProps) {
  return (
    <Row testID={testID} gap={4} style={styles.row}>
      <AppText variant="figure" color={color}>
        {value}
      </AppText>
      <AppText variant="heading" color={color}>
        {unit}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'baseline' } });
