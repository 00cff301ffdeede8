export const PROGRESS_TEXT = {
  title: '学習の状況',
  readiness: {
    title: '初見正答率',
    formatSample: (correctCount: number, count: number) =>
      count > 0 ? `${count}問中 ${correctCount}問` : 'まだ解答がありません',
    formatTrend: (points: number) =>
      points === 0 ? '・横ばい' : `・${Math.abs(points)}ポイント${points > 0 ? '上昇' : '低下'}`,
    formatMethod: (count: number) =>
      `初めて解いた問題だけの正答率です。科目ごとの直近${count}問を、その前の${count}問と比べます。合否の予測ではありません。`,
  },
  unseenPapers: {
    title: '初見で受けた模試',
    empty: '1問も解いたことのない回を採点すると、得点がここに並びます。',
    openPapers: '本番形式の模試を選ぶ',
    formatLegend: (points: number) => `縦線は目安の${points}点`,
  },
  costlyTopics: {
    title: '失点の多いテーマ',
    method: '間違えた問題の数と、試験での出やすさから選んでいます。',
    empty: '間違えた問題があると、見直すテーマをここに示します。',
    read: '知識を読む',
    practise: '問題を解く',
  },
  calendar: {
    title: '学習カレンダー',
    previousMonth: '前の月',
    nextMonth: '次の月',
    timeToday: '今日',
    timeInMonth: 'この月',
    timeInAll: '累計',
    method: '学習時間は、演習と模擬試験を開いていた時間です。',
    formatMonth: (month: Date, dayCount: number) =>
      `${month.getFullYear()}年${month.getMonth() + 1}月（学習${dayCount}日間）`,
    formatMinutes: (minutes: number) =>
      minutes < 60 ? `${minutes}分` : `${Math.floor(minutes / 60)}時間${minutes % 60}分`,
  },
  forecast: {
    title: '7日間の復習予定',
    note: '明日から復習の時期を迎える問題の数です。今日の学習には、そのうち優先度の高いものが入ります。',
  },
};
