import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { vesselCatalog } from '../../../../catalog/vessels';
import { AppText } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { hasMakingWayLights } from '../../../../domain/lights/getVisibleLights';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import type { SearchMatch } from '../../../../domain/search/searchMatch';
import { useLanguage } from '../../../../i18n/useLanguage';
import { BookmarkButton } from '../../../shared/BookmarkButton';
import { CitationLink } from '../../../shared/CitationLink';
import { MatchedExcerpt } from '../../../shared/MatchedExcerpt';
import { SCENE_MODES, type SceneMode } from '../../../shared/VesselScene';
import { CitationQuizButton } from '../CitationQuizButton';
import { LightTable } from './LightTable';
import { VesselInstrument } from './VesselInstrument';
import { VesselSignals } from './VesselSignals';

export type VesselLightsParams = {
  vesselId: string;
  initialView?: { bearingDeg: number; isMakingWay: boolean };
  match?: SearchMatch;
};

/** One vessel's lights: a screen of its own on a phone, and the list's detail pane on a tablet. */
export function VesselLightsView({ vesselId, initialView, match }: VesselLightsParams) {
  const { t } = useTranslation('lights');
  const { language, getText } = useLanguage();
  const [mode, setMode] = useState<SceneMode>('night');
  const [isMakingWay, setIsMakingWay] = useState(initialView?.isMakingWay ?? true);
  const vessel = vesselCatalog.getById(vesselId);

  return (
    <VesselInstrument
      title={getText(vessel, 'name')}
      subtitle={`${t(`status.${vessel.status}`)} · ${localizeCitation(vessel.citation, language)}`}
      actions={<BookmarkButton item={{ type: 'vessel', id: vessel.id }} />}
      scene={{ vessel, mode, isMakingWay }}
      initialBearingDeg={initialView?.bearingDeg}
      notice={<MatchedExcerpt match={match} />}
      modeControl={
        <Segments
          label={t('view')}
          options={SCENE_MODES.map(value => ({ value, label: t(`view.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      }
    >
      {hasMakingWayLights(vessel) && (
        <ListGroup>
          <SwitchRow
            title={t('makingWay')}
            subtitle={t(isMakingWay ? 'makingWayOn' : 'makingWayOff')}
            isOn={isMakingWay}
            onChange={setIsMakingWay}
          />
        </ListGroup>
      )}
      <Section title={t('recognition')}>
        <AppText>{getText(vessel, 'description')}</AppText>
        <CitationLink citation={vessel.citation} />
        <CitationQuizButton citation={vessel.citation} category="lights" />
      </Section>
      <LightTable vessel={vessel} />
      <VesselSignals vessel={vessel} />
    </VesselInstrument>
  );
}
