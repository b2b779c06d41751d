import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Medallion } from '../../../components/artwork/Medallion.js';
import { Card } from '../../../components/Card.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { IconButton } from '../../../components/IconButton.js';
import { Prose } from '../../../components/Prose.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { RuneText } from '../../../components/RuneText.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { SPACING } from '../../../constants/theme.js';
import { useCopyText } from '../../../utils/hooks/useCopyText.js';
import { getEntryOverline } from '../../../utils/lore/describeEntry.js';
import { transliterateText } from '../../../utils/runes/transliterateText.js';

function ElementCard({ form, meaning }) {
  return (
    <Card style={styles.element}>
      <AppText preset="heading" color="accent" align="center">
        {form}
      </AppText>
      <AppText preset="caption" color="textSecondary" align="center">
        {meaning}
      </AppText>
    </Card>
  );
}

export function NameArticle({ entry }) {
  const copyText = useCopyText();
  const runes = transliterateText(entry.title, 'younger');
  const artwork = (
    <Medallion size={148}>
      <RuneText size={64} allowFontScaling={false}>
        {runes[0]}
      </RuneText>
    </Medallion>
  );
  return (
    <>
      <DetailHeading
        artwork={artwork}
        overline={getEntryOverline(entry)}
        title={entry.title}
        subtitle={entry.englishName}
      >
        <ProvenanceLabel provenance={entry.provenance} />
      </DetailHeading>
      <AppText preset="reading" align="center">
        {entry.summary}
      </AppText>
      <View style={styles.elements}>
        {entry.elements.map((element, index) => (
          <ElementCard key={index} {...element} />
        ))}
      </View>
      <Card style={styles.runeCard}>
        <View style={styles.runes}>
          <AppText preset="overline" color="textSecondary">
            In Younger Futhark
          </AppText>
          <RuneText size={32} aria-label={`${entry.title} in runes`}>
            {runes}
          </RuneText>
          <AppText preset="small" color="textSecondary">
            Written letter by letter. Carvers spelt by ear, so inscriptions vary.
          </AppText>
        </View>
        <IconButton label="Copy runes" icon="copy-outline" onPress={() => copyText(runes)} />
      </Card>
      {entry.paragraphs.length > 0 && (
        <>
          <SectionHeading>Who bore it</SectionHeading>
          <Prose paragraphs={entry.paragraphs} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  elements: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  element: { flexGrow: 1, flexBasis: 120, padding: SPACING.medium },
  runeCard: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.small },
  runes: { flex: 1, gap: SPACING.tiny },
});
