import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { vesselCatalog } from '../../../catalog/vessels';
import { AppText, TextSpan } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { hasMakingWayLights } from '../../../domain/lights/getVisibleLights';
import { localizeCitation } from '../../../domain/rules/localizeCitation';
import { useLanguage } from '../../../i18n/useLanguage';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { CitationLink } from '../../shared/CitationLink';
import { SCENE_MODES, type SceneMode } from '../../shared/VesselScene';
import { BearingPanel } from './BearingPanel';
import { LightTable } from './LightTable';
import { VesselSignals } from './VesselSignals';

export function VesselLightsScreen({ route }: StaticScreenProps<{ vesselId: string }>) {
  const { t } = useTranslation('lights');
  const { language, getText } = useLanguage();
  const [mode, setMode] = useState<SceneMode>('night');
  const [isMakingWay, setIsMakingWay] = useState(true);
  const vessel = vesselCatalog.getById(route.params.vesselId);

  return (
    <Screen
      title={getText(vessel, 'name')}
      subtitle={`${t(`status.${vessel.status}`)} · ${localizeCitation(vessel.citation, language)}`}
      actions={<BookmarkButton item={{ type: 'vessel', id: vessel.id }} />}
    >
      <BearingPanel vessel={vessel} mode={mode} isMakingWay={isMakingWay}>
        <Segments
          label={t('view')}
          options={SCENE_MODES.map(value => ({ value, label: t(`view.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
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
      </BearingPanel>
      <Section title={t('recognition')}>
        <AppText>
          {/* The header truncates a long name on a narrow screen. */}
          <TextSpan weight="semibold">{`${getText(vessel, 'name')}. `}</TextSpan>
          {getText(vessel, 'description')}
        </AppText>
        <CitationLink citation={vessel.citation} />
      </Section>
      <LightTable vessel={vessel} />
      <VesselSignals vessel={vessel} />
    </Screen>
  );
}
