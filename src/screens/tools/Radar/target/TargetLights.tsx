import { Fragment } from 'react';
import { View } from 'react-native';
import { vesselCatalog } from '../../../../catalog/vessels';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { formatLightGroup } from '../../../../components/lights/describeLights';
import { LightSwatch } from '../../../../components/lights/LightSwatch';
import { getAspect } from '../../../../domain/lights/aspect';
import { getVisibleLights } from '../../../../domain/lights/getVisibleLights';
import { groupLights } from '../../../../domain/lights/light';
import type { Vessel } from '../../../../domain/lights/vessel';
import {
  computeAspectDeg,
  predictLights,
  type LightsPrediction,
} from '../../../../domain/radar/predictLights';
import type { AisReport, TrackedTarget } from '../../../../domain/radar/target';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import { capitalizeText } from '../../../../domain/text/capitalizeText';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { VesselScene } from '../../../shared/VesselScene';

/** Without a heading, the all-round lights are drawn from abeam, where none hides another. */
const BEAM_BEARING_DEG = 90;

interface LightsOptionProps extends Pick<LightsPrediction, 'aspectDeg' | 'isMakingWay'> {
  vessel: Vessel;
}

function LightsOption({ vessel, aspectDeg, isMakingWay }: LightsOptionProps) {
  const styles = useStyles();
  const { t } = useTranslation('lights');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const isStacked = useIsTextLarge();
  const bearingDeg = aspectDeg ?? BEAM_BEARING_DEG;
  const { illumination } = vessel;
  return (
    <Touchable
      role="link"
      onPress={() =>
        navigation.push('VesselLights', {
          vesselId: vessel.id,
          initialView: { bearingDeg, isMakingWay },
        })
      }
      style={isStacked ? layout.tightColumn : layout.row}
    >
      <View style={[styles.scene, !isStacked && styles.sceneBesideText]}>
        <VesselScene
          vessel={vessel}
          mode={aspectDeg === null ? 'lightsOnly' : 'night'}
          bearingDeg={bearingDeg}
          isMakingWay={isMakingWay}
        />
      </View>
      <View style={[styles.lightList, !isStacked && layout.fill]}>
        {groupLights(getVisibleLights(vessel, bearingDeg, isMakingWay)).map(group => (
          <View key={group.id} style={styles.lightRow}>
            <LightSwatch color={group.light.color} size={12} />
            <AppText variant="caption" weight="semibold" style={layout.shrink}>
              {formatLightGroup(t, group)}
            </AppText>
          </View>
        ))}
        {illumination && (
          <AppText variant="caption" weight="semibold">
            {capitalizeText(t(`illuminationSeen.${illumination.kind}`))}
          </AppText>
        )}
        <View style={styles.lightRow}>
          <AppText variant="caption" color="primary" style={layout.shrink}>
            {localizeCitation(vesselCatalog.getById(vessel.id).citation, language)}
          </AppText>
          <Icon name="chevron-right" size={16} color="primary" />
        </View>
      </View>
    </Touchable>
  );
}

interface LightsCardProps {
  report: AisReport;
  aspectDeg: number | null;
}

function LightsCard({ report, aspectDeg }: LightsCardProps) {
  const styles = useStyles();
  const { t } = useTranslation(['radar', 'lights']);
  const { getText } = useLanguage();
  const { vessels, notes, ...view } = predictLights(report, aspectDeg, vesselCatalog.getById);
  const noteTexts = notes.map(note => t(`note.${note}`));
  return (
    <View style={styles.card}>
      <View>
        <AppText role="heading" variant="label">
          {t(vessels.length > 0 ? 'lightsTitle' : 'lightsUnknown')}
        </AppText>
        {aspectDeg !== null && (
          <AppText variant="caption" color="muted">
            {t(`lights:aspect.${getAspect(aspectDeg)}`)}
          </AppText>
        )}
      </View>
      {vessels.map(vessel => (
        <Fragment key={vessel.id}>
          {vessels.length > 1 && <AppText variant="caption">{getText(vessel, 'name')}</AppText>}
          <LightsOption vessel={vessel} {...view} />
        </Fragment>
      ))}
      <AppText variant="caption" color="muted">
        {[...noteTexts, ...(vessels.length > 0 ? [t('lightsBasis')] : [])].join(' ')}
      </AppText>
    </View>
  );
}

/** The lights that `target` should show towards own ship. Each picture opens its Study page. */
export function TargetLights({ target: { report, offsetNm } }: { target: TrackedTarget }) {
  return <LightsCard report={report} aspectDeg={computeAspectDeg(report, offsetNm)} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.border,
    backgroundColor: colors.slate,
  },
  scene: { overflow: 'hidden', borderRadius: RADIUS.sm },
  sceneBesideText: { width: '54%' },
  lightList: { gap: 2 },
  lightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
