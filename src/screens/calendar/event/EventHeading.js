import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Emblem } from '../../../components/artwork/Emblem.js';
import { Medallion } from '../../../components/artwork/Medallion.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { SPACING } from '../../../constants/theme.js';
import {
  describeCountdown,
  formatDateRange,
  getTraditionLabel,
} from '../../../utils/calendar/describeOccurrence.js';
import { joinDetails } from '../../../utils/text/joinDetails.js';

export function EventHeading({ occurrence, today }) {
  const { event, isApproximate } = occurrence;
  const artwork = (
    <Medallion size={148} color={event.tradition}>
      <Emblem name={event.emblem} size={68} color={event.tradition} />
    </Medallion>
  );
  return (
    <DetailHeading
      artwork={artwork}
      overline={joinDetails([getTraditionLabel(event), describeCountdown(occurrence, today)])}
      title={event.title}
      subtitle={event.summary}
    >
      <AppText preset="label" align="center" style={styles.date}>
        {joinDetails([formatDateRange(occurrence), event.time, isApproximate && 'approximate'])}
      </AppText>
      {event.provenance && (
        <ProvenanceLabel provenance={event.provenance} style={styles.provenance} />
      )}
    </DetailHeading>
  );
}

const styles = StyleSheet.create({
  date: { marginVertical: SPACING.tiny, fontSize: 18, lineHeight: 23 },
  provenance: { marginBottom: SPACING.tiny },
});
