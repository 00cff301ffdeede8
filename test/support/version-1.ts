/** Every field of version 1 `sessions`, under the names of the current data model. */
export function listVersion1Fields(sessions) {
  return sessions.map(({ attempts, ...session }) => ({
    ...session,
    attempts: attempts.map(({ questionId, chosenIndex, ...attempt }) => ({
      ...attempt,
      problemId: questionId,
      responses: [chosenIndex],
    })),
  }));
}
