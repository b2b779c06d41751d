import { useState } from 'react';

import { BirthRuneReading } from './BirthRuneReading.js';
import { YearWheel } from './YearWheel.js';
import { AppText } from '../../../components/AppText.js';
import { Emblem } from '../../../components/artwork/Emblem.js';
import { DateTimeField } from '../../../components/DateTimeField.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { ScreenScrollView } from '../../../components/Screen.js';
import { INITIAL_BIRTH_DATE } from '../../../constants/birthRunes.js';
import { EMBLEMS } from '../../../constants/emblems.js';
import { useLocalDate } from '../../../utils/hooks/useLocalDate.js';

export function BirthRunePanel() {
  const today = useLocalDate();
  const [birthDate, setBirthDate] = useState(null);
  return (
    <ScreenScrollView hasBottomBar>
      <DateTimeField
        label="Date of birth"
        mode="date"
        placeholder="Choose a date"
        value={birthDate}
        initialValue={INITIAL_BIRTH_DATE}
        pickerOptions={{ maximumDate: today, shouldStartOnYear: true }}
        onChange={setBirthDate}
      />
      {birthDate ? (
        <BirthRuneReading birthDate={birthDate} />
      ) : (
        <DetailHeading
          artwork={
            <YearWheel size={248}>
              <Emblem name={EMBLEMS.calendar} size={76} />
            </YearWheel>
          }
          title="Find your birth rune"
          subtitle="Each Elder rune has half a month of the year. Choose a date to see yours."
        >
          <ProvenanceLabel provenance="modern" />
        </DetailHeading>
      )}
      <AppText preset="caption" color="textSecondary" align="center">
        The runic half-months were made popular by Nigel Pennick in 1990. No old source ties a rune
        to a birthday.
      </AppText>
    </ScreenScrollView>
  );
}
