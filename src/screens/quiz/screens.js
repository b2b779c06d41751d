import { QUIZ_ATTEMPT_ROUTE } from '../../constants/quiz.js';
import { ROUTES } from '../../constants/routes.js';
import { QuizAttemptScreen } from './QuizAttemptScreen.js';
import { QuizTopicsScreen } from './QuizTopicsScreen.js';

export const QUIZ_SCREENS = {
  [ROUTES.quiz]: QuizTopicsScreen,
  [QUIZ_ATTEMPT_ROUTE]: QuizAttemptScreen,
};
