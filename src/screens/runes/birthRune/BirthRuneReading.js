import { AppText } from '../../../components/AppText.js';
import { ElderRuneGlyph } from '../../../components/artwork/ElderRuneGlyph.js';
import { Button } from '../../../components/Button.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { getRune } from '../../../utils/database/runeRepository.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { useReadingStyle } from '../../../utils/hooks/useReadingStyle.js';
import { getBirthRune } from '../../../utils/runes/getBirthRune.js';
import { ACTION_STYLE, ActionRow } from '../ActionRow.js';
import { ShareButton } from '../ShareButton.js';
import { YearWheel } from './YearWheel.js';

export function BirthRuneReading({ birthDate }) {
  const openTarget = useOpenTarget();
  const readingStyle = useReadingStyle();
  const { runeId, index, periodText } = getBirthRune(birthDate);
  const query = useContentQuery(getRune, runeId);
  const rune = query.data;

  if (!rune) {
    return <QueryFallback query={query} subject="Your birth rune" />;
  }

  const renderWheel = (size) => (
    <YearWheel size={size} activeIndex={index}>
      <ElderRuneGlyph runeId={runeId} size={size / 3} />
    </YearWheel>
  );
  return (
    <>
      <DetailHeading
        artwork={renderWheel(248)}
        overline={periodText}
        title={rune.name}
        subtitle={rune.keywords}
      >
        <ProvenanceLabel provenance="modern" />
      </DetailHeading>
      <AppText preset="reading" style={readingStyle}>
        {rune.birthReading}
      </AppText>
      <ActionRow>
        {/* The image gives the half-month and leaves out the date of birth, which is private. */}
        <ShareButton title="Share your birth rune" style={ACTION_STYLE}>
          <AppText preset="overline" color="accent">
            My birth rune
          </AppText>
          {renderWheel(212)}
          <AppText preset="title">{rune.name}</AppText>
          <AppText preset="subtitle" color="textSecondary" align="center">
            {`${rune.keywords}\n${periodText}`}
          </AppText>
        </ShareButton>
        <Button
          label={`About ${rune.name}`}
          variant="secondary"
          onPress={() => openTarget({ targetType: 'rune', targetId: runeId })}
          style={ACTION_STYLE}
        />
      </ActionRow>
    </>
  );
}
