import type { SpeedSetting } from '../../../../domain/encounters/order';
import type { ShipCategory } from '../../../../domain/encounters/ship';
import { useTranslation } from '../../../../i18n/useTranslation';

export function useCommandLabels(category: ShipCategory) {
  const { t } = useTranslation('simulator');
  const isSailing = category === 'sailing';
  return {
    speedControlName: t(isSailing ? 'sails' : 'engine'),
    formatTurn: (turnDeg: number) =>
      t(turnDeg < 0 ? 'turnToPort' : 'turnToStarboard', { angle: Math.abs(turnDeg) }),
    formatShortSetting: (setting: SpeedSetting) =>
      isSailing && setting !== 'astern'
        ? t(`shortSailSetting.${setting}`)
        : t(`shortEngineSetting.${setting}`),
    formatSpeedSetting: (setting: SpeedSetting) =>
      isSailing && setting !== 'astern'
        ? t(`sailSetting.${setting}`)
        : t(`engineSetting.${setting}`),
  };
}
