import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { PaletteScope } from '../../../../components/frame/PaletteScope';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { useTheme } from '../../../../styles/theme';

function CodeTile({ character, width }: { character: string; width: number }) {
  const height = width * 1.22;
  const tileStyle = {
    width,
    height,
    borderRadius: width / 5,
    backgroundColor: useTheme().colors.raised,
  };
  return (
    <View style={[layout.centered, tileStyle]}>
      <AppText
        weight="bold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: width * 0.75, lineHeight: height }}
      >
        {character}
      </AppText>
    </View>
  );
}

/** The join code, for reading across a classroom. */
export function CodeTiles({ code, tileWidth }: { code: string; tileWidth: number }) {
  const { t } = useTranslation('challenge');
  const characters = [...code];
  return (
    <View accessible role="img" aria-label={t('labelledCode', { code: characters.join(' ') })}>
      <PaletteScope palette="light">
        <LeftToRight style={[layout.tightRow, layout.centered, { gap: tileWidth / 8 }]}>
          {characters.map((character, index) => (
            <CodeTile key={index} character={character} width={tileWidth} />
          ))}
        </LeftToRight>
      </PaletteScope>
    </View>
  );
}
