import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { TARGET_ROUTES } from '../../constants/routes.js';

/** Returns openTarget({ targetType, targetId }, params). It pushes, so that Back retraces a chain of links. */
export function useOpenTarget() {
  const navigation = useNavigation();
  return useCallback(
    ({ targetType, targetId }, params) => {
      const { routeName, paramName } = TARGET_ROUTES[targetType];
      navigation.dispatch(StackActions.push(routeName, { [paramName]: targetId, ...params }));
    },
    [navigation],
  );
}
