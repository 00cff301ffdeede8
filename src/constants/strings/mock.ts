export const MOCK_TEXT = {
  format: '形式',
  rulesTitle: '進め方',
  mock: {
    name: '五択20問',
    subtitle: '1科目ずつ、解説なしで解き通す',
    rules: [
      '分野と難易度の割合に合わせて出題します。',
      '採点するまで、解答は何度でも変えられます。未解答は不正解になります。',
      '途中でやめると、何も記録されません。',
      '実際の試験とは形式も問題数も異なります。',
    ],
    history: 'これまでの成績',
    noHistory: '採点すると、得点の推移がここに並びます',
    listFacts: (count: number, percent: number) => [`${count}問`, '時間制限なし', `目安 ${percent}%`],
    formatTrialNotice: (subject: string, count: number) =>
      `${subject}の問題は未購入のため、毎回同じ無料の${count}問を出題します。`,
    formatShowAll: (count: number) => `${count}回分をすべて表示`,
    formatTrendLegend: (percent: number) => `得点率（%）・横線は目安の${percent}%`,
  },
  paper: {
    name: '本番形式',
    subtitle: '試験と同じ時間と配点で解く',
    trySample: '無料の1題を解いてみる',
    openPapers: {
      title: '練習用の回',
      note: '同じ問題を、演習で1題ずつ解くこともできます。今日の学習は第8回から順に使います。',
    },
    sealedPapers: {
      title: '実力確認用の回',
      note: '採点するまで、問題は演習にも検索にも出ません。直前期まで取っておけます。',
    },
    listFacts: (minutes: number, points: number, passingPoints: number) => [
      `${minutes}分`,
      `${points}点満点`,
      `目安 ${passingPoints}点`,
    ],
    listRules: (minutes: number, hasElective: boolean) => [
      `制限時間は${minutes}分です。時間になると自動で採点します。`,
      '問1〜4は空欄1つにつき3点、問5以降は2点です。',
      ...(hasElective ? ['問7と問8は、選んだ一方だけを採点します。'] : []),
      'アプリを離れている間は時計が止まり、続きから再開できます。',
    ],
    formatTrialNotice: (subject: string) => `本番形式の模試は、「${subject}の問題」に含まれます。`,
    formatScores: (points: number[]) => (points.length > 0 ? `${points.slice(-3).join(' → ')}点` : '未受験'),
    formatSeen: (seenCount: number, count: number) =>
      seenCount > 0 ? `${count}題中 ${seenCount}題を解答済み` : `${count}題すべて初見`,
  },
};
