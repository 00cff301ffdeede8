export const HOME_TEXT = {
  welcomeTitle: '三種から二種へ',
  welcomeMessage: '導出から、一問ずつ。',
  welcomeBack: 'おかえりなさい。今日の量はいつもと同じです。',
  untilExam: '一次試験まで',
  examToday: '今日が試験日です',
  examPassed: '試験日を過ぎました。次の試験日を設定',
  dayUnit: '日',
  dailyGoal: '今日の目標',
  goalMet: '今日の目標を達成',
  metByPaper: '模試を採点済み',
  startToday: '今日の学習を始める',
  startExtra: 'もう少し解く',
  partDone: '今日の分は完了',
  partExtra: '完了・もう少し解く',
  partEmpty: '今日の出題なし',
  allDone: '今日出題できる問題はすべて終えました',
  readKnowledge: '知識を読む',
  streakUnit: '日連続',
  studied: '学習済み',
  notStudied: '学習なし',
  accuracy: '科目別の正答率',
  weakAreas: '弱点分野',
  noWeakAreas: 'もう少し解くと弱点がわかります',
  tagDoneToday: 'このタグの問題は、今日すべて正解しました',
  formatRadarLegend: (percent: number) => `直近90日（復習を含む）・点線は目安の${percent}%`,
  formatPlan: (reviewCount: number, newCount: number, duration: string) =>
    `復習 ${reviewCount}問・新規 ${newCount}問・${duration}`,
  formatBestStreak: (dayCount: number) => `最長 ${dayCount}日`,
  formatTagAccuracy: (percent: number) => `正答率 ${percent}%・集中して解く`,
  formatLessonLink: (title: string) => `知識を読む：${title}`,
  pace: {
    title: '試験までのペース',
    covered: 'すべての問題を一周しました。復習と本番形式の模試で仕上げましょう。',
    practiseFrequent: '頻出テーマから解く',
    formatTrialCovered: (lockedCount: number) =>
      `利用できる問題は一周しました。ほかに未購入の問題が${lockedCount}問あります。`,
    formatOnTrack: (unseenCount: number, newPerDay: number, date: string) =>
      `順調です。新しい問題を1日${newPerDay}問ずつ解けば、未解答の${unseenCount}問を${date}までに一周できます。`,
    formatBehind: (unseenCount: number, goal: number, date: string) =>
      `未解答が${unseenCount}問あります。${date}までに一周して見直す期間を残すには、復習と合わせて1日${goal}問が必要です。`,
    formatUnreachable: (unseenCount: number) =>
      `未解答の${unseenCount}問を試験までに解き切るのは困難です。頻出テーマと、間違えた問題に絞りましょう。`,
    formatRaiseGoal: (goal: number) => `目標を${goal}問にする`,
  },
  onboarding: {
    dismiss: 'はじめの設定を閉じる',
    formatTitle: (step: number, stepCount: number) => `はじめの設定 ${step} / ${stepCount}`,
    steps: [
      {
        question: '試験はいつですか',
        reason: '残りの日数に合わせて、毎日の出題を決めます。',
        action: '日付を選ぶ',
        skip: 'あとで',
      },
      {
        question: '合格済みの科目はありますか',
        reason: '免除される科目は、今日の学習から外します。',
        action: '科目を選ぶ',
        skip: 'ない',
      },
      {
        question: '1日に何問解きますか',
        reason: '標準は20問です。設定からいつでも変えられます。',
        action: '問題数を変える',
        skip: 'このまま',
      },
      {
        question: '毎日お知らせしますか',
        reason: '目標を達成していない日だけ通知します。',
        action: '通知をオンにする',
        skip: 'しない',
      },
    ],
  },
  trialSummary: {
    legend: '初めて解いたときの、分野別の正解数です。',
    viewPack: '内容と価格を見る',
    formatTitle: (subject: string, count: number) => `${subject}の無料${count}問の成績`,
    formatOffer: (questionCount: number, paperCount: number) =>
      `この科目の問題を購入すると、残りの${questionCount}問と、本番形式の模試${paperCount}回分が加わります。`,
  },
};
