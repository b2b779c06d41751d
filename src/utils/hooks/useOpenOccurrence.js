import { StackActions, useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';

export function useOpenOccurrence() {
  const navigation = useNavigation();
  return ({ event, startDate }) =>
    navigation.dispatch(StackActions.push(ROUTES.event, { eventId: event.id, date: startDate }));
}
