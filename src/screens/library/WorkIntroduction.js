import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { useReadingStyle } from '../../utils/hooks/useReadingStyle.js';

const COLLAPSED_LINE_COUNT = 4;

/** A work's introduction. It starts collapsed where that brings a list of contents into view. */
export function WorkIntroduction({ text, isCollapsible }) {
  const readingStyle = useReadingStyle();
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);
  return (
    <View>
      <AppText
        preset="reading"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        style={readingStyle}
      >
        {text}
      </AppText>
      {isCollapsed && (
        <Button
          label="Read the introduction"
          variant="plain"
          icon="chevron-down"
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </View>
  );
}
