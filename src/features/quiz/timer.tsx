import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { COMMON_TEXT } from '@/constants/strings/common';
import { useAppSelector } from '@/hooks/use-store';
import { getElapsedMs } from '@/rules/session';

const REFRESH_INTERVAL_MS = 500;

export function Timer({ elapsedMs }: { elapsedMs: number }) {
  const runningSince = useAppSelector((state) => state.progress.runningSince);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <View role="timer">
      <Badge
        tone="accent"
        large
        label={COMMON_TEXT.formatDuration(getElapsedMs(elapsedMs, runningSince, now))}
      />
    </View>
  );
}
