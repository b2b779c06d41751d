import { useState } from 'react';

import { BindRuneGallery } from './BindRuneGallery.js';
import { FormulaSheet } from './FormulaSheet.js';
import { Prose } from '../../../components/Prose.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { getPage } from '../../../utils/database/assetRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';

/** The ready-made formulas and the history of bind runes. onUse receives a draft { name, layers }. */
export function Formulas({ onUse }) {
  const pageQuery = useContentQuery(getPage, 'bindRunes');
  const [openFormula, setOpenFormula] = useState(null);
  if (!pageQuery.data) {
    return <QueryFallback query={pageQuery} subject="The list of formulas" />;
  }

  function applyOpenFormula() {
    onUse({ name: openFormula.name, layers: openFormula.layers });
    setOpenFormula(null);
  }

  return (
    <>
      <SectionHeading trailing={<ProvenanceLabel provenance="modern" />}>
        Ready-made formulas
      </SectionHeading>
      <BindRuneGallery bindRunes={pageQuery.data.formulas} onOpen={setOpenFormula} />
      <SectionHeading>How old are bind runes?</SectionHeading>
      <Prose paragraphs={pageQuery.data.historyParagraphs} />
      {openFormula && (
        <FormulaSheet
          formula={openFormula}
          onUse={applyOpenFormula}
          onClose={() => setOpenFormula(null)}
        />
      )}
    </>
  );
}
