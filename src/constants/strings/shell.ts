export const SHELL_TEXT = {
  loading: '読み込み中',
  loadFailed: {
    title: '学習記録を読み込めませんでした',
    message: '記録は端末に残っています。もう一度お試しください。',
    newerVersion:
      '新しいバージョンで保存された記録です。アプリを更新してください。記録は端末に残っています。',
  },
  saveFailed: '学習記録を保存できていません。端末の空き容量を確認してください。',
  dataLoss: {
    opening: '保存データに壊れた部分がありました。',
    latestChange: '最後の操作1回分が失われた可能性があります。',
    latestAttempts: '直近の解答（最大100件）と途中の学習は失われました。',
    someAttempts: '過去の解答の一部を読み込めません。',
    allAttempts: '解答の履歴は読み込めませんでした。バックアップがあれば、設定から読み込めます。',
    restoreHint: '購入は、ストアに接続すると戻ります。',
    sectionNames: {
      settings: '設定',
      purchases: '購入の記録',
      bookmarkedIds: 'ブックマーク',
      knowledgeStates: '習得状況',
      recentSearches: '検索履歴',
      plan: '途中の学習',
    },
    formatLostAttempts: (count: number) => `解答${count}件を読み込めません。`,
    formatLostSections: (names: string[]) => `${names.join('、')}は失われました。`,
    formatKeptAttempts: (count: number) => `解答${count}件は残っています。`,
  },
  examDiscarded: '途中の模擬試験は、使えなくなった問題を含むため、採点せずに終了しました。',
  formatRevocation: (names: string[]) =>
    `ストアで返金または取消しが確認されたため、${names.join('、')}は未購入に戻りました。学習記録は残っています。`,
  openElsewhere: {
    title: 'ほかのタブで開いています',
    message:
      '学習記録を守るため、同時には1つのタブでしか使えません。もう一方を閉じると、ここで続けられます。',
  },
  crashed: { title: '画面を表示できませんでした', message: '保存済みの学習記録には影響ありません。' },
  notFound: { title: 'ページが見つかりません', message: 'リンクが古くなっている可能性があります。' },
  locked: { title: 'この内容は未購入です', message: '一度の購入で、期限なく使えます。' },
  replaceSession: {
    title: '途中の学習を終了しますか',
    practice: '解答済みの記録は残ります。残りの問題は取りやめて、新しく始めます。',
    exam: '途中の模擬試験の解答は、記録されずに破棄されます。',
    confirm: '新しく始める',
  },
};
