import { useTranslation } from 'react-i18next';
import type { SpeedSetting } from '../../../../domain/encounters/order';
import type { Ship } from '../../../../domain/encounters/ship';

export function useCommandLabels(own: Ship) {
  const { t } = useTranslation('simulator');
  const isSailing = own.category === 'sailing';
  return {
    speedControlName: t(isSailing ? 'sails' : 'engine'),
    formatTurn: (turnDeg: number) =>
      t(turnDeg < 0 ? 'turnToPort' : 'turnToStarboard', { angle: Math.abs(turnDeg) }),
    formatSpeedSetting: (setting: SpeedSetting) =>
      isSailing && setting !== 'astern'
        ? t(`sailSetting.${setting}`)
        : t(`engineSetting.${setting}`),
  };
}
