export const KNOWLEDGE_TEXT = {
  kind: '知識の種類',
  mastery: '習得状況',
  overview: '概要',
  pitfalls: 'つまずきやすい点',
  example: '例題',
  solution: '解き方',
  relatedTitles: { basic: 'この知識を使う試験の要点', keypoint: '先に押さえる前提知識' },
  relatedQuestions: '関連問題',
  practiseThese: '関連問題を解く',
  unlockQuestions: '関連問題をストアで見る',
};
