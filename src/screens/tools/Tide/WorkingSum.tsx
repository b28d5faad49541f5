import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import type { Port } from '../../../domain/tides/port';
import {
  sumContributions,
  type TideTerm,
  type TideWorking,
} from '../../../domain/tides/tideWorking';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { WorkingRow } from './WorkingRow';

const LARGEST_TERM_COUNT = 6;
/** Enough for the rounding errors of 47 terms to stay far below the last digit of the height. */
const TERM_FRACTION_DIGIT_COUNT = 4;
const NAMED_CONSTITUENTS = [
  'M2',
  'S2',
  'N2',
  'K2',
  'K1',
  'O1',
  'P1',
  'Q1',
  'M4',
  'MS4',
  'SA',
  'SSA',
] as const;

/** Lists the mean level and the terms, largest first, and their total. */
export function WorkingSum({ port, working }: { port: Port; working: TideWorking }) {
  const { t } = useTranslation('tides');
  const depthUnits = useUnits('depth');
  const [isExpanded, setIsExpanded] = useState(false);
  const listedTerms = isExpanded ? working.terms : working.terms.slice(0, LARGEST_TERM_COUNT);
  const groupedTerms = working.terms.slice(listedTerms.length);

  function formatAddend(heightM: number): string {
    const text = depthUnits.formatText(heightM, TERM_FRACTION_DIGIT_COUNT);
    return text.startsWith('−') ? text : `+${text}`;
  }

  function renderTerm(term: TideTerm) {
    const { name, ampM, phaseDeg, speedDegPerHr } = term.constituent;
    const messageName = NAMED_CONSTITUENTS.find(candidate => candidate === name);
    const hours = (360 / speedDegPerHr).toFixed(2);
    return (
      <WorkingRow
        key={name}
        symbol={name}
        description={messageName ? t(`constituent.${messageName}`) : t('working.period', { hours })}
        value={formatAddend(term.contributionM)}
        quantities={{
          H: depthUnits.formatParts(ampM, TERM_FRACTION_DIGIT_COUNT).value,
          g: `${phaseDeg.toFixed(2)}°`,
          ω: `${speedDegPerHr.toFixed(4)}°/h`,
          f: term.nodeFactor.toFixed(4),
          'V₀+u': `${term.equilibriumArgumentDeg.toFixed(2)}°`,
          θ: `${term.angleDeg.toFixed(2)}°`,
        }}
      />
    );
  }

  return (
    <>
      <View role="list">
        <WorkingRow
          symbol="Z₀"
          description={t('working.meanLevel', { datum: port.datum })}
          value={formatAddend(port.datumM)}
        />
        {listedTerms.map(renderTerm)}
        {groupedTerms.length > 0 && (
          <WorkingRow
            symbol="Σ"
            description={t('working.smallerTerms', { termCount: groupedTerms.length })}
            value={formatAddend(sumContributions(groupedTerms))}
          />
        )}
        <WorkingRow
          symbol="h"
          description={t('heightAboveDatum', { datum: port.datum })}
          value={depthUnits.formatText(working.heightM, 2)}
        />
      </View>
      <Button
        variant="outline"
        label={
          isExpanded
            ? t('working.showLargest')
            : t('working.showAll', { termCount: working.terms.length })
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
