import { useMemo } from 'react';
import { getCelestialBody, starCatalog } from '../../../../catalog/stars';
import { ChoiceList, SheetRow } from '../../../../components/modals/ChoiceRow';
import { getBodyId, SOLAR_SYSTEM_BODIES } from '../../../../domain/celestial/body';
import {
  computeSkyPosition,
  isAboveHorizon,
} from '../../../../domain/celestial/computeSkyPosition';
import type { Position } from '../../../../domain/geodesy/position';
import { getLocalizedText, getOtherLanguage } from '../../../../domain/language';
import { formatBearing, formatDecimal } from '../../../../domain/text/formatNumbers';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useBodyName } from './useBodyName';

interface BodyRowProps {
  position: Position | null;
  timeMs: number;
  value: string;
  onChange(bodyId: string): void;
}

/** The bodies above the horizon at `position` and `timeMs` come first. */
function BodyList({ position, timeMs, ...choiceProps }: BodyRowProps) {
  const { t } = useTranslation(['sights', 'celestial']);
  const { language } = useLanguage();
  const options = useMemo(() => {
    const stars = starCatalog.listAll().map(body => ({
      body,
      label: getLocalizedText(body, 'name', language),
      otherName: getLocalizedText(body, 'name', getOtherLanguage(language)),
    }));
    return [
      ...SOLAR_SYSTEM_BODIES.map(body => ({
        body,
        label: t(`celestial:body.${body}`),
        otherName: '',
      })),
      ...stars.sort((left, right) => (left.label < right.label ? -1 : 1)),
    ].map(({ body, label, otherName }) => {
      const skyPosition = position && computeSkyPosition(body, position, timeMs);
      const isVisible = skyPosition !== null && isAboveHorizon(skyPosition);
      const skyText = isVisible
        ? t('bodyInSky', {
            altitude: `${formatDecimal(skyPosition.altitudeDeg, 0)}°`,
            azimuth: formatBearing(skyPosition.azimuthDeg),
          })
        : skyPosition && t('bodyBelowHorizon');
      const description = [skyText, otherName].filter(Boolean).join(' · ') || undefined;
      return { value: getBodyId(body), label, description, isVisible };
    });
  }, [language, position, t, timeMs]);

  return (
    <ChoiceList
      options={[
        ...options.filter(option => option.isVisible),
        ...options.filter(option => !option.isVisible),
      ]}
      {...choiceProps}
    />
  );
}

export function BodyRow({ onChange, ...listProps }: BodyRowProps) {
  const { t } = useTranslation('sights');
  const getBodyName = useBodyName();
  return (
    <SheetRow
      icon="star-four-points"
      title={t('body')}
      subtitle={getBodyName(getCelestialBody(listProps.value))}
      renderSheet={closeSheet => (
        <BodyList
          {...listProps}
          onChange={bodyId => {
            closeSheet();
            onChange(bodyId);
          }}
        />
      )}
    />
  );
}
