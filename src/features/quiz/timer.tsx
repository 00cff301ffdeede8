import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { MS_PER_MINUTE } from '@/rules/day';
import { toastShown } from '@/store/device-slice';
import { sessionGraded, timerTicked } from '@/store/progress-slice';

const REFRESH_INTERVAL_MS = 500;
/** The most time that a kill can take off the stored timer. */
const CHECKPOINT_INTERVAL_MS = 10_000;
const WARNING_MS = 5 * MS_PER_MINUTE;

/** Counts up, or down from `limitMs` and then grades the session. */
export function Timer({ elapsedMs, limitMs }: { elapsedMs: number; limitMs: number | null }) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const checkpointMs = useAppSelector((state) => state.progress.timerCheckpointMs);
  const [shownSeconds, setShownSeconds] = useState(Math.floor(elapsedMs / 1000));

  const readClock = useEffectEvent(() => {
    if (checkpointMs === null) return;
    const uncountedMs = performance.now() - checkpointMs;
    setShownSeconds(Math.floor((elapsedMs + uncountedMs) / 1000));
    if (limitMs !== null && elapsedMs + uncountedMs >= limitMs) {
      // A full-screen figure may cover the quiz.
      if (!isFocused) router.back();
      dispatch(sessionGraded());
      dispatch(toastShown(QUIZ_TEXT.timeUp));
    } else if (uncountedMs >= CHECKPOINT_INTERVAL_MS) {
      dispatch(timerTicked());
    }
  });

  useEffect(() => {
    const interval = setInterval(() => readClock(), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const shownMs = limitMs === null ? shownSeconds * 1000 : Math.max(0, limitMs - shownSeconds * 1000);
  return (
    <View role="timer">
      <Badge
        tone={limitMs !== null && shownMs <= WARNING_MS ? 'wrong' : 'accent'}
        large
        label={COMMON_TEXT.formatDuration(shownMs)}
      />
    </View>
  );
}
