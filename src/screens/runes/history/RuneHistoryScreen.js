import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DescentChart } from './DescentChart.js';
import { InscriptionList } from './InscriptionList.js';
import { Timeline } from './Timeline.js';
import { AppText } from '../../../components/AppText.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen, ScreenScrollView } from '../../../components/Screen.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { SPACING } from '../../../constants/theme.js';
import { getPage } from '../../../utils/database/assetRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';

const SECTIONS = [
  { value: 'timeline', label: 'Timeline', Body: Timeline },
  { value: 'chart', label: 'Chart', Body: DescentChart },
  { value: 'inscriptions', label: 'Inscriptions', Body: InscriptionList },
];

export function RuneHistoryScreen() {
  const query = useContentQuery(getPage, 'runeHistory');
  const [sectionId, setSectionId] = useState(SECTIONS[0].value);
  const { Body } = SECTIONS.find(({ value }) => value === sectionId);
  const section = query.data?.[sectionId];
  return (
    <Screen title="How runes changed">
      <SegmentedControl
        label="Section"
        options={SECTIONS}
        value={sectionId}
        onChange={setSectionId}
        style={styles.sections}
      />
      {section ? (
        <ScreenScrollView key={sectionId}>
          <SectionHeading trailing={<ProvenanceLabel provenance="attested" />}>
            {section.title}
          </SectionHeading>
          <AppText preset="subtitle" color="textSecondary">
            {section.introduction}
          </AppText>
          <Body items={section.items} />
          <AppText preset="caption" color="textSecondary">
            {section.note}
          </AppText>
        </ScreenScrollView>
      ) : (
        <QueryFallback query={query} subject="The history of the runes" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: SPACING.screen, marginBottom: SPACING.tiny },
});
