import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

/** The picture of a switch. The row that holds it is the control. */
export function SwitchIndicator({ isOn, onGradient }: { isOn: boolean; onGradient?: boolean }) {
  const styles = useStyles();
  const trackStyle = onGradient
    ? [styles.gradientTrack, isOn && styles.gradientTrackOn]
    : isOn && styles.trackOn;
  return (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, isOn && styles.thumbOn, isOn && onGradient && styles.trackOn]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.action },
  gradientTrack: { backgroundColor: colors.scrim },
  gradientTrackOn: { backgroundColor: colors.onAction },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: colors.onAction },
  thumbOn: { alignSelf: 'flex-end' },
}));
