import { ConverterScreen } from '../../screens/tools/Converter/ConverterScreen';
import type { ScreenTable } from '../screenTable';

export const converterScreens = {
  Converter: { getComponent: () => ConverterScreen },
} satisfies ScreenTable;
