import { ROUTES } from '../../constants/routes.js';
import { QuizAttemptScreen } from './QuizAttemptScreen.js';
import { QuizTopicsScreen } from './QuizTopicsScreen.js';

export const QUIZ_SCREENS = {
  [ROUTES.quiz]: QuizTopicsScreen,
  [ROUTES.quizAttempt]: QuizAttemptScreen,
};
