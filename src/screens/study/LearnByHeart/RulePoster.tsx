import { StyleSheet, View } from 'react-native';
import { ruleHeadingCatalog, ruleSceneCatalog } from '../../../catalog/rules';
import { AppText } from '../../../components/common/AppText';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { SCENE_ASPECT_RATIO } from '../../../components/lights/Seascape';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../styles/metrics';
import { RuleFigure } from '../shared/RuleFigure';
import { RuleScenePicture } from '../shared/RuleScenePicture';

const TITLE_HEIGHT = 80;

/** A rule's picture with its title. An encounter fills `area`, and any other picture is centred. */
export function RulePoster({ ruleId, area }: { ruleId: string; area: PictureArea }) {
  const { getText } = useLanguage();
  const scene = ruleSceneCatalog.findById(ruleId);
  return (
    <>
      {scene && <RuleScenePicture scene={scene} area={area} controlsHeight={TITLE_HEIGHT} />}
      <View style={[styles.poster, area.insets, scene && styles.belowScene]}>
        {!scene && <RuleFigure ruleId={ruleId} aspectRatio={SCENE_ASPECT_RATIO} />}
        <AppText variant="title" isCentered isCompact>
          {getText(ruleHeadingCatalog.getById(ruleId), 'title')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  poster: { position: 'absolute', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
  belowScene: { justifyContent: 'flex-end' },
});
