import { useState } from 'react';

import { saveQuizAttempt } from '../../utils/database/quizRepository.js';
import { useAwardXp } from '../../utils/hooks/useAwardXp.js';
import { useRuntime } from '../../utils/hooks/useRuntime.js';
import { scoreAttempt } from '../../utils/quiz/scoreAttempt.js';

/**
 * Returns { result, finishAttempt(answers) }. result is null until the attempt is finished, and then
 * the score with answers, points and saveStatus: saving, saved or failed. Finishing again retries the save.
 */
export function useAttemptResult({ id, topic, questions }) {
  const { userDatabase, services } = useRuntime();
  const awardXp = useAwardXp();
  const [result, setResult] = useState(null);

  async function saveScore(correctCount) {
    const questionIds = questions.map((question) => question.id);
    try {
      await saveQuizAttempt(
        userDatabase,
        { id, topic, questionIds, correctCount },
        services.clock.getCurrentTime(),
      );
    } catch (error) {
      console.warn(`saveQuizAttempt failed for attempt ${id}`, error);
      return { saveStatus: 'failed' };
    }
    const points = await awardXp({ reason: 'quizAnswer', refKey: id, count: correctCount });
    // awardXp resolves to 0 when its write fails.
    return { saveStatus: points === 0 && correctCount > 0 ? 'failed' : 'saved', points };
  }

  async function finishAttempt(answers) {
    const score = { ...scoreAttempt(questions, answers), answers };
    setResult({ ...score, saveStatus: 'saving' });
    setResult({ ...score, ...(await saveScore(score.correctCount)) });
  }

  return { result, finishAttempt };
}
