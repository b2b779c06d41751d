import { QuizAttemptScreen } from './QuizAttemptScreen.js';
import { QuizTopicsScreen } from './QuizTopicsScreen.js';
import { ROUTES } from '../../constants/routes.js';

export const QUIZ_SCREENS = {
  [ROUTES.quiz]: QuizTopicsScreen,
  [ROUTES.quizAttempt]: QuizAttemptScreen,
};
